import { GRADES, type Grade } from '@/domain/condition/grades';
import { CENTURIES, MAX_CENTURY } from '@/domain/dates/century';
import type { CurrencyTotal } from '@/domain/money/money';
import { REQUIRED_FIELDS, type RequiredField } from '@/domain/records/completeness';
import type { MakerField } from '@/domain/records/itemLabels';

export const TOP_MAKER_COUNT = 6;

/** The items that share a century, a grade and a list of missing fields. */
export interface ItemGroup {
  century: number | null;
  grade: Grade | null;
  missingFields: RequiredField[];
  itemCount: number;
}

export interface OldestItem {
  itemId: string;
  title: string;
  year: number;
}

/** The number of items that have `name` in `field`. */
export interface MakerCount {
  name: string;
  field: MakerField;
  count: number;
}

export interface CollectionAggregates {
  /** Each item is in exactly one group. Several groups can have the same values. */
  groups: ItemGroup[];
  /** Null when no item has a year. */
  oldestItem: OldestItem | null;
  /** At most TOP_MAKER_COUNT, by descending count, then name, then field. */
  topMakers: MakerCount[];
  /** In the order of `sumByCurrency`, like `pricePaidTotals`. */
  valuationTotals: CurrencyTotal[];
  pricePaidTotals: CurrencyTotal[];
}

export interface CollectionOverview extends Omit<CollectionAggregates, 'groups'> {
  itemCount: number;
  incompleteCount: number;
  /** Includes centuries without items, so that the chart keeps its axis, except MAX_CENTURY. */
  centuryCounts: { century: number; count: number }[];
  gradeCounts: { grade: Grade | null; count: number }[];
  /** The fields that at least one item lacks, by descending count. */
  missingFieldCounts: { field: RequiredField; count: number }[];
}

export function buildOverview({ groups, ...aggregates }: CollectionAggregates): CollectionOverview {
  function countItems(isCounted: (group: ItemGroup) => boolean): number {
    return groups.filter(isCounted).reduce((total, group) => total + group.itemCount, 0);
  }

  return {
    ...aggregates,
    itemCount: countItems(() => true),
    incompleteCount: countItems((group) => group.missingFields.length > 0),
    centuryCounts: CENTURIES.map((century) => ({
      century,
      count: countItems((group) => group.century === century),
    })).filter(({ century, count }) => count > 0 || century < MAX_CENTURY),
    gradeCounts: [...GRADES, null].map((grade) => ({
      grade,
      count: countItems((group) => group.grade === grade),
    })),
    missingFieldCounts: REQUIRED_FIELDS.map((field) => ({
      field,
      count: countItems((group) => group.missingFields.includes(field)),
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
  };
}

/** Rounds to 100 only when every item is complete, and to 0 only when none is. */
export function getCompletePercent(itemCount: number, incompleteCount: number): number {
  if (incompleteCount === 0) return 100;
  if (incompleteCount === itemCount) return 0;
  const percent = Math.round((100 * (itemCount - incompleteCount)) / itemCount);
  return Math.min(99, Math.max(1, percent));
}
