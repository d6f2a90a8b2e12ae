import { formatMoney, type CurrencyTotal } from '@/domain/money/money';
import type { Fact } from '@/domain/records/itemFacts';
import { formatCount, joinParts } from '@/domain/text/wording';

/** Returns one fact per currency: "EUR · 31 items", "€84,300". */
export function getTotalFacts(totals: CurrencyTotal[]): Fact[] {
  return totals.map(({ total, count }) => ({
    label: joinParts([total.currency, formatCount(count, 'item')]),
    value: formatMoney(total),
  }));
}

/**
 * Describes those of `itemCount` items that are in none of the disjoint `categories`:
 * "8 items have no valuation." Returns null when there are none.
 */
export function describeUncountedItems(
  itemCount: number,
  categories: { count: number }[],
  missingNoun: string,
): string | null {
  const uncountedCount = categories.reduce((remainder, { count }) => remainder - count, itemCount);
  if (uncountedCount === 0) return null;
  return `${formatCount(uncountedCount, 'item has', 'items have')} no ${missingNoun}.`;
}
