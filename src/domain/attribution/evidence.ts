import { groupByKey } from '@/domain/arrays';
import type { Comparison } from '@/domain/records/types';
import { compareKeys, getSortKey } from '@/domain/text/sortKey';
import { joinParts } from '@/domain/text/wording';

import { COMPARISON_RESULTS, type ComparisonResult } from './attributionTerms';

type ResultCounts = Record<ComparisonResult, number>;

export interface MakerEvidence {
  /** The first spelling that was entered. Null for the comparisons that name no maker. */
  maker: string | null;
  resultCounts: ResultCounts;
  comparisonCount: number;
}

/** Groups `comparisons` by candidate maker, strongest evidence first and the null maker last. */
export function summarizeEvidence(comparisons: Comparison[]): MakerEvidence[] {
  const groups = groupByKey(comparisons, ({ candidateMaker }) => getMakerKey(candidateMaker));
  return [...groups.values()].map(countResults).sort(compareEvidence);
}

/** Formats the counts above zero: "4 consistent · 1 inconsistent". */
export function formatResultCounts(resultCounts: ResultCounts): string {
  return joinParts(
    COMPARISON_RESULTS.map(
      (result) => resultCounts[result] > 0 && `${resultCounts[result]} ${result}`,
    ),
  );
}

/** Compares two names without regard to case, accents or spacing. */
export function isSameMaker(a: string | null, b: string | null): boolean {
  return getMakerKey(a) === getMakerKey(b);
}

function getMakerKey(maker: string | null): string | null {
  return maker === null ? null : getSortKey(maker);
}

function countResults(comparisons: Comparison[]): MakerEvidence {
  const resultCounts = { consistent: 0, inconsistent: 0, inconclusive: 0 };
  for (const { result } of comparisons) resultCounts[result]++;
  return {
    maker: comparisons.at(-1)?.candidateMaker ?? null,
    resultCounts,
    comparisonCount: comparisons.length,
  };
}

/** An inconclusive comparison counts neither for nor against a maker. */
function getNetScore({ resultCounts }: MakerEvidence): number {
  return resultCounts.consistent - resultCounts.inconsistent;
}

function compareEvidence(a: MakerEvidence, b: MakerEvidence): number {
  if (a.maker === null) return 1;
  if (b.maker === null) return -1;
  return (
    getNetScore(b) - getNetScore(a) ||
    b.resultCounts.consistent - a.resultCounts.consistent ||
    compareKeys(getSortKey(a.maker), getSortKey(b.maker))
  );
}
