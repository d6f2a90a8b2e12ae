import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COMPARISON_RESULTS, type ComparisonResult } from '@/domain/attribution/attributionTerms';
import {
  formatResultCounts,
  isSameMaker,
  summarizeEvidence,
  type MakerEvidence,
} from '@/domain/attribution/evidence';
import { joinParts } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';

/** Keeps a single comparison from filling the bar as if it were conclusive. */
const MIN_SEGMENT_COUNT = 5;

const SEGMENT_CLASSES: Record<ComparisonResult, string> = {
  consistent: 'border-primary bg-primary',
  inconsistent: 'border-danger bg-danger',
  inconclusive: 'border-outline bg-input',
};

interface EvidenceListProps {
  /** Makes a button of each named maker who is not the cartographer. */
  onSelectMaker?: (maker: string) => void;
}

/** One row for each candidate maker, with one bar segment for each comparison. */
export function EvidenceList({ onSelectMaker }: EvidenceListProps): ReactNode {
  const evidenceList = summarizeEvidence(useRecord().comparisons);
  const segmentCount = Math.max(
    MIN_SEGMENT_COUNT,
    ...evidenceList.map((evidence) => evidence.comparisonCount),
  );
  return (
    <View className="gap-1">
      {evidenceList.map((evidence) => (
        <EvidenceRow
          key={evidence.maker ?? ''}
          evidence={evidence}
          segmentCount={segmentCount}
          onSelectMaker={onSelectMaker}
        />
      ))}
    </View>
  );
}

interface EvidenceBarProps {
  evidence: MakerEvidence;
  /** The number of segments that fill the width. */
  segmentCount: number;
}

function EvidenceRow({
  evidence,
  segmentCount,
  onSelectMaker,
}: EvidenceBarProps & EvidenceListProps): ReactNode {
  const { cartographer } = useRecord().item;
  const { maker } = evidence;
  const isCartographer = maker !== null && isSameMaker(maker, cartographer);
  const name = maker ?? 'No maker named';
  const countsText = formatResultCounts(evidence.resultCounts);
  const label = joinParts([name, isCartographer && 'cartographer', countsText], ', ');

  const content = (
    <View className="gap-1.5 py-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant={maker === null ? 'bodyItalic' : 'strong'} className="shrink">
            {name}
          </Text>
          {isCartographer && (
            <View className="rounded-badge bg-primary-subtle px-1.5">
              <Text variant="badge" color="primary">
                Cartographer
              </Text>
            </View>
          )}
        </View>
        <Text variant="secondary" className="shrink">
          {countsText}
        </Text>
      </View>
      <EvidenceBar evidence={evidence} segmentCount={segmentCount} />
    </View>
  );

  if (!onSelectMaker || maker === null || isCartographer) {
    return (
      <View accessible role="group" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint="Set as cartographer"
      onPress={() => onSelectMaker(maker)}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}

function EvidenceBar({ evidence, segmentCount }: EvidenceBarProps): ReactNode {
  const results = COMPARISON_RESULTS.flatMap((result) =>
    Array.from({ length: evidence.resultCounts[result] }, () => result),
  );
  return (
    <View className="-mx-0.5 flex-row">
      {results.map((result, index) => (
        <View key={index} style={{ width: `${100 / segmentCount}%` }} className="px-0.5">
          <View className={`h-2 rounded-full border ${SEGMENT_CLASSES[result]}`} />
        </View>
      ))}
    </View>
  );
}
