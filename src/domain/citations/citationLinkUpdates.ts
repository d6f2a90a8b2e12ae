import type { CitationLink, RecordUpdate } from '@/domain/records/types';

/** A citation that is already linked keeps its link, with its page and number. */
export function linkCitation(citationId: string): RecordUpdate {
  return (record) => {
    if (record.citationLinks.some((link) => link.citationId === citationId)) return record;
    const link = { citationId, pagePlate: null, catalogueNo: null };
    return { ...record, citationLinks: [...record.citationLinks, link] };
  };
}

export function replaceCitationLink(link: CitationLink): RecordUpdate {
  return (record) => ({
    ...record,
    citationLinks: record.citationLinks.map((existing) =>
      existing.citationId === link.citationId ? link : existing,
    ),
  });
}

/** Removes only the link. A comparison that uses the citation keeps it. */
export function unlinkCitation(citationId: string): RecordUpdate {
  return (record) => ({
    ...record,
    citationLinks: record.citationLinks.filter((link) => link.citationId !== citationId),
  });
}
