export const ITEM_SORTS = ['recent', 'title', 'oldest', 'newest', 'maker', 'grade'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

/** A shortcut filter, or a century number. */
export type ItemFilter = 'all' | 'favorites' | 'unsigned' | 'incomplete' | number;

export interface ItemQuery {
  filter: ItemFilter;
  searchText: string;
  sort: ItemSort;
}

export interface Page {
  offset: number;
  limit: number;
}

export interface FilterCounts {
  all: number;
  favorites: number;
  unsigned: number;
  incomplete: number;
  /** The centuries that have at least one item, in ascending order. */
  centuries: { century: number; count: number }[];
}

export function getFilterCount(counts: FilterCounts, filter: ItemFilter): number {
  if (typeof filter !== 'number') return counts[filter];
  return counts.centuries.find(({ century }) => century === filter)?.count ?? 0;
}
