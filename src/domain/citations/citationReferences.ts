import type { EditorDraft } from '@/domain/editor/editorDraft';
import type { Citation, ItemRecord } from '@/domain/records/types';

import { applyCitationLink, formatCitation } from './citationText';

/** Returns the distinct IDs of the citations that `record` uses, by link or by comparison. */
export function getCitationIds(record: ItemRecord): string[] {
  const references = [...record.citationLinks, ...record.comparisons];
  return [...new Set(references.flatMap(({ citationId }) => citationId ?? []))];
}

/** Returns the citations linked to `record`, each with the page and number of its link. */
export function getLinkedCitations(
  record: Pick<ItemRecord, 'citationLinks'>,
  citations: Citation[],
): Citation[] {
  return record.citationLinks.flatMap((link) => {
    const citation = citations.find(({ id }) => id === link.citationId);
    return citation ? [applyCitationLink(citation, link)] : [];
  });
}

/** Removes every use of `citationId`. A comparison with no `referenceText` receives `fallbackText`. */
export function detachCitation(
  record: ItemRecord,
  citationId: string,
  fallbackText: string,
): ItemRecord {
  return {
    ...record,
    citationLinks: record.citationLinks.filter((link) => link.citationId !== citationId),
    comparisons: record.comparisons.map((comparison) =>
      comparison.citationId === citationId
        ? {
            ...comparison,
            citationId: null,
            referenceText: comparison.referenceText || fallbackText,
          }
        : comparison,
    ),
  };
}

export function detachCitationFromDraft(draft: EditorDraft, citation: Citation): EditorDraft {
  const fallbackText = formatCitation(citation);
  return {
    ...draft,
    baseline: detachCitation(draft.baseline, citation.id, fallbackText),
    record: detachCitation(draft.record, citation.id, fallbackText),
  };
}
