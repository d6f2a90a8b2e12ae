import { getSearchWords, normalizeSearchText } from '@/domain/text/searchText';

const MIN_KEYWORD_LENGTH = 4;
const MIN_TITLE_LENGTH = 5;

/**
 * A stored title is similar to a typed one when it contains all its keywords, or when the typed
 * title starts with the whole stored title. The title closest in length is the best match.
 */
export interface SimilarTitleQuery {
  normalizedTitle: string;
  keywords: string[];
}

/** Returns null when `title` is too short to compare. */
export function buildSimilarTitleQuery(title: string): SimilarTitleQuery | null {
  const normalizedTitle = normalizeSearchText(title);
  const keywords = getSearchWords(title).filter((word) => word.length >= MIN_KEYWORD_LENGTH);
  if (normalizedTitle.length < MIN_TITLE_LENGTH || keywords.length === 0) return null;
  return { normalizedTitle, keywords };
}
