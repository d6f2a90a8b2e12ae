import { omitEmptyFacts, type Fact } from '@/domain/records/itemFacts';
import type { Item, ItemRecord } from '@/domain/records/types';
import { formatCount, joinParts } from '@/domain/text/wording';

export function getAttributionFacts(item: Item): Fact[] {
  return omitEmptyFacts([
    ['Status', item.unsigned ? 'Unsigned or uncertain' : null],
    ['Confidence', getKnownConfidence(item)],
  ]);
}

/** Returns "Unsigned · Probable · 7 comparisons", or an empty string when nothing is recorded. */
export function formatAttributionSummary({ item, comparisons }: ItemRecord): string {
  return joinParts([
    item.unsigned && 'Unsigned',
    getKnownConfidence(item),
    comparisons.length > 0 && formatCount(comparisons.length, 'comparison'),
  ]);
}

function getKnownConfidence({ attributionConfidence }: Item): string | null {
  return attributionConfidence === 'Unknown' ? null : attributionConfidence;
}
