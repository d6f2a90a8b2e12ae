import { ITEM_SORTS, type ItemSort } from '@/domain/search/itemQuery';
import type { IndexedItemSummary, ItemSummary } from '@/domain/search/itemSummary';

import type { SqlRow } from './sqlConnection';

export const SORT_COLUMNS: Record<ItemSort, string> = {
  recent: 'recentKey',
  title: 'titleKey',
  oldest: 'oldestKey',
  newest: 'newestKey',
  maker: 'makerKey',
  grade: 'gradeKey',
};

export const SUMMARY_COLUMNS =
  'itemId, title, dateLabel, makerLabel, grade, thumbnailName, favorite, isIncomplete';

export type SummaryRow = Omit<ItemSummary, 'favorite' | 'isIncomplete'> & {
  favorite: number;
  isIncomplete: number;
};

export function serializeSummary({ sortKeys, ...summary }: IndexedItemSummary): SqlRow {
  const row: SqlRow = {
    ...summary,
    favorite: Number(summary.favorite),
    unsigned: Number(summary.unsigned),
    isIncomplete: Number(summary.isIncomplete),
    missingFields: JSON.stringify(summary.missingFields),
  };
  for (const sort of ITEM_SORTS) row[SORT_COLUMNS[sort]] = sortKeys[sort];
  return row;
}

export function deserializeSummary(row: SummaryRow): ItemSummary {
  return { ...row, favorite: Boolean(row.favorite), isIncomplete: Boolean(row.isIncomplete) };
}
