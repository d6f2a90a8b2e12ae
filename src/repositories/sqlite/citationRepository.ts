import { groupByKey } from '@/domain/arrays';
import { detachCitation, detachCitationFromDraft } from '@/domain/citations/citationReferences';
import { formatCitation } from '@/domain/citations/citationText';
import type { Citation, ItemRecord } from '@/domain/records/types';
import {
  CITATION_PREVIEW_ITEM_COUNT,
  type CitationRepository,
  type CitationUsage,
} from '@/repositories/repositories';

import { CITATION_COLUMNS, readCitations, serializeCitation } from './citationRows';
import type { Database } from './database';
import { readDrafts, writeDraft } from './draftRows';
import { readRecords } from './readRecords';
import type { SqlConnection } from './sqlConnection';
import { buildSearchCondition, JSON_ARRAY_PARAMETER, upsertRow } from './statements';
import { deserializeSummary, SUMMARY_COLUMNS, type SummaryRow } from './summaryRows';
import { rewriteRecord, rewriteSummaries } from './writeRecords';

/** Defines `uses`: the distinct (citationId, itemId) pairs for a JSON array of citation IDs. */
const WITH_USES = `
  WITH ids AS ${JSON_ARRAY_PARAMETER}, uses AS (
    SELECT citationId, itemId FROM citationLinks WHERE citationId IN ids
    UNION SELECT citationId, itemId FROM comparisons WHERE citationId IN ids
  )`;

export function createCitationRepository(database: Database): CitationRepository {
  return {
    getCitations: (citationIds) =>
      database.runRead((connection) => readCitations(connection, citationIds)),

    listCitationUsages: (searchText, page) =>
      database.runRead(async (connection) => {
        const condition = buildSearchCondition(searchText);
        const citations = await connection.runQuery<Citation>(
          `SELECT ${CITATION_COLUMNS} FROM citations WHERE ${condition.sql}
           ORDER BY sortKey, rowid LIMIT ? OFFSET ?`,
          [...condition.parameters, page.limit, page.offset],
        );
        return readUsages(connection, citations);
      }),

    getCitationUsage: (citationId) =>
      database.runRead(async (connection) => {
        const [usage] = await readUsages(connection, await readCitations(connection, [citationId]));
        return usage ?? null;
      }),

    listCitingItems: (citationId, page) =>
      database.runRead(async (connection) => {
        const rows = await connection.runQuery<SummaryRow>(
          `${WITH_USES} SELECT ${SUMMARY_COLUMNS} FROM uses CROSS JOIN summaries USING (itemId)
           ORDER BY titleKey, sequence LIMIT ? OFFSET ?`,
          [JSON.stringify([citationId]), page.limit, page.offset],
        );
        return rows.map(deserializeSummary);
      }),

    putCitation: (citation) =>
      database.runInTransaction(async (connection) => {
        await upsertRow(connection, 'citations', 'id', serializeCitation(citation));
        // The search text of an item includes the catalogue numbers of its citations.
        await rewriteSummaries(connection, await readCitingRecords(connection, citation.id));
      }),

    deleteCitation: (citationId) =>
      database.runInTransaction(async (connection) => {
        const [citation] = await readCitations(connection, [citationId]);
        if (!citation) return;
        for (const stored of await readCitingRecords(connection, citationId)) {
          const record = detachCitation(stored, citationId, formatCitation(citation));
          await rewriteRecord(connection, stored, record);
        }
        for (const draft of await readDrafts(connection)) {
          await writeDraft(connection, detachCitationFromDraft(draft, citation));
        }
        await connection.runQuery('DELETE FROM citations WHERE id = ?', [citationId]);
      }),
  };
}

async function readUsages(
  connection: SqlConnection,
  citations: Citation[],
): Promise<CitationUsage[]> {
  const rows = await connection.runQuery<SummaryRow & { citationId: string; itemCount: number }>(
    `${WITH_USES} SELECT ${SUMMARY_COLUMNS}, citationId, itemCount FROM (
       SELECT ${SUMMARY_COLUMNS}, citationId, count(*) OVER (PARTITION BY citationId) AS itemCount,
         row_number() OVER (PARTITION BY citationId ORDER BY titleKey, sequence) AS rowNumber
       FROM uses CROSS JOIN summaries USING (itemId)
     ) WHERE rowNumber <= ? ORDER BY rowNumber`,
    [JSON.stringify(citations.map(({ id }) => id)), CITATION_PREVIEW_ITEM_COUNT],
  );
  const rowsByCitationId = groupByKey(rows, (row) => row.citationId);
  return citations.map((citation) => {
    const previewRows = rowsByCitationId.get(citation.id) ?? [];
    return {
      citation,
      itemCount: previewRows[0]?.itemCount ?? 0,
      previewItems: previewRows.map(({ citationId, itemCount, ...row }) => deserializeSummary(row)),
    };
  });
}

async function readCitingRecords(
  connection: SqlConnection,
  citationId: string,
): Promise<ItemRecord[]> {
  const rows = await connection.runQuery<{ itemId: string }>(
    `${WITH_USES} SELECT itemId FROM uses`,
    [JSON.stringify([citationId])],
  );
  const itemIds = rows.map((row) => row.itemId);
  return readRecords(connection, itemIds);
}
