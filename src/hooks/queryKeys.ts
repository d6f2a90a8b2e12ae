import type { ItemQuery } from '@/domain/search/itemQuery';
import type { SuggestionField } from '@/domain/suggestions/suggestionTerms';

export const queryKeys = {
  settings: ['settings'],
  filterCounts: ['filterCounts'],
  drafts: ['drafts'],
  overview: ['overview'],
  reminderStatus: ['reminderStatus'],
  notificationPermission: ['notificationPermission'],
  itemRecord: (itemId: string) => ['itemRecord', itemId] as const,
  itemSummaries: (query: ItemQuery) => ['itemSummaries', query] as const,
  matchCount: ({ filter, searchText }: ItemQuery) => ['matchCount', filter, searchText] as const,
  similarItem: (title: string, itemId: string) => ['similarItem', title, itemId] as const,
  fieldSuggestions: (field: SuggestionField, text: string) =>
    ['fieldSuggestions', field, text] as const,
  initialDraft: (itemId: string) => ['initialDraft', itemId] as const,
  citationsById: (citationIds: string[]) => ['citationsById', citationIds] as const,
  citationUsages: (searchText: string) => ['citationUsages', searchText] as const,
  citationUsage: (citationId: string) => ['citationUsage', citationId] as const,
  citingItems: (citationId: string) => ['citingItems', citationId] as const,
};
