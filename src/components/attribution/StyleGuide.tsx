import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { buildOptions } from '@/components/ui/option';
import { Overlay } from '@/components/ui/Overlay';
import { MAX_HEADER_FONT_SCALE, Screen, ScrollPage } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  FEATURE_GROUP_LABELS,
  FEATURE_TYPES,
  type FeatureType,
} from '@/domain/attribution/attributionTerms';
import { createEmptyComparison } from '@/domain/attribution/comparisonForm';
import type { ComparisonWithPhotos } from '@/domain/attribution/comparisons';
import type { HistoricalStyle } from '@/domain/attribution/historicalStyles';
import {
  formatStyleReference,
  getItemPeriod,
  partitionStyles,
} from '@/domain/attribution/stylePeriods';
import { formatDateOrEra } from '@/domain/records/itemLabels';
import { useRecord } from '@/hooks/useRecordEditor';
import { useServiceContext } from '@/hooks/useServiceContext';

import { ComparisonSheet } from './ComparisonSheet';
import { PeriodLegend } from './PeriodBar';
import { StyleCard } from './StyleCard';

const TITLE = 'Style Guide';
const TAB_OPTIONS = buildOptions(FEATURE_TYPES, (type) => FEATURE_GROUP_LABELS[type]);

/** An overlay and not a route, so that it reads the editor's draft as well as a saved record. */
export function StyleGuide({ onClose }: { onClose: () => void }): ReactNode {
  const { generateId } = useServiceContext();
  const [featureType, setFeatureType] = useState<FeatureType>('cartouche');
  const [newComparison, setNewComparison] = useState<ComparisonWithPhotos | null>(null);

  function startComparison(style: HistoricalStyle): void {
    const referenceText = formatStyleReference(style);
    setNewComparison({ ...createEmptyComparison(generateId()), featureType, referenceText });
  }

  const header = (
    <View className="flex-row items-center">
      <IconButton icon="close" label="Close" onPress={onClose} />
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {TITLE}
      </Text>
    </View>
  );

  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Screen title={header} backButton="none">
        <ScrollPage>
          <SegmentedControl
            role="tab"
            label="Feature"
            options={TAB_OPTIONS}
            value={featureType}
            onChange={setFeatureType}
          />
          <Text variant="secondaryItalic" color="text" className="px-1">
            A rough guide: periods and makers are approximate. A style dates the plate, and your
            impression may be much later.
          </Text>
          <StyleList featureType={featureType} onCompare={startComparison} />
        </ScrollPage>
      </Screen>
      {newComparison && (
        <ComparisonSheet comparison={newComparison} onClose={() => setNewComparison(null)} />
      )}
    </Overlay>
  );
}

interface StyleListProps {
  featureType: FeatureType;
  onCompare: (style: HistoricalStyle) => void;
}

function StyleList({ featureType, onCompare }: StyleListProps): ReactNode {
  const { item } = useRecord();
  const dateLabel = formatDateOrEra(item);
  const { matchingStyles, otherStyles } = partitionStyles(featureType, getItemPeriod(item));

  function renderCard(style: HistoricalStyle): ReactNode {
    return (
      <StyleCard
        key={style.id}
        historicalStyle={style}
        isMatching={matchingStyles.includes(style)}
        onCompare={() => onCompare(style)}
      />
    );
  }

  if (dateLabel === null) {
    return (
      <>
        <Notice
          tone="primary"
          icon="calendar-outline"
          title="This sheet has no date yet"
          message="Give it a date or an era to see which styles fit."
        />
        {otherStyles.map(renderCard)}
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text role="heading" variant="heading">
          Fits the Date
        </Text>
        <PeriodLegend dateLabel={dateLabel} />
      </View>
      {matchingStyles.length === 0 && (
        <Text className="px-1">None of these styles is typical of that date.</Text>
      )}
      {matchingStyles.map(renderCard)}
      {otherStyles.length > 0 && (
        <Text role="heading" variant="heading" className="px-1 pt-2">
          Other Periods
        </Text>
      )}
      {otherStyles.map(renderCard)}
    </>
  );
}
