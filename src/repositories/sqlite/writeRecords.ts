import isEqual from 'fast-deep-equal';

import { splitIntoBatches } from '@/domain/arrays';
import { getCitationIds } from '@/domain/citations/citationReferences';
import type { ItemRecord } from '@/domain/records/types';
import { buildItemSummary } from '@/domain/search/itemSummary';
import { getSuggestionTerms } from '@/domain/suggestions/suggestionTerms';
import type { ProgressListener } from '@/repositories/repositories';

import { readCitations } from './citationRows';
import {
  serializeCondition,
  serializeGradeHistoryEntry,
  serializeItem,
  serializePhoto,
  serializeProvenanceEntry,
} from './rowMapping';
import type { SqlConnection, SqlRow } from './sqlConnection';
import { insertRows, upsertRow } from './statements';
import { serializeSummary } from './summaryRows';

const RECORDS_PER_WRITE = 250;

/** The tables that are keyed by `itemId`, and the rows that a record has in each. */
const CHILD_TABLES: Record<string, (record: ItemRecord) => SqlRow[]> = {
  conditions: (record) => [serializeCondition(record.condition)],
  notes: (record) => [record.notes],
  gradeHistory: (record) =>
    record.condition.gradeHistory.map(serializeGradeHistoryEntry).map(addPosition),
  photos: (record) => record.photos.map(serializePhoto).map(addPosition),
  conservationEntries: (record) => record.conservationEntries.map(addPosition),
  comparisons: (record) => record.comparisons.map(addPosition),
  provenanceEntries: (record) =>
    record.provenanceEntries.map(serializeProvenanceEntry).map(addPosition),
  citationLinks: (record) => record.citationLinks.map(addPosition),
  suggestionTerms: (record) => getSuggestionTerms(record).map((term) => ({ ...term })),
};

function addPosition(row: SqlRow, position: number): SqlRow {
  return { ...row, position };
}

function addItemId(rows: SqlRow[], itemId: string): SqlRow[] {
  return rows.map((row) => ({ ...row, itemId }));
}

export async function insertRecords(
  connection: SqlConnection,
  records: ItemRecord[],
  onProgress?: ProgressListener,
): Promise<void> {
  let insertedCount = 0;
  for (const batch of splitIntoBatches(records, RECORDS_PER_WRITE)) {
    const itemRows = batch.map((record) => serializeItem(record.item));
    await insertRows(connection, 'items', itemRows);
    for (const [table, getRows] of Object.entries(CHILD_TABLES)) {
      const rows = batch.flatMap((record) => addItemId(getRows(record), record.item.id));
      await insertRows(connection, table, rows);
    }
    await insertRows(connection, 'summaries', await buildSummaryRows(connection, batch));
    insertedCount += batch.length;
    onProgress?.(insertedCount);
  }
}

/** Writes the tables whose rows differ between `stored` and `record`, and the summary. */
export async function rewriteRecord(
  connection: SqlConnection,
  stored: ItemRecord,
  record: ItemRecord,
): Promise<void> {
  const itemId = record.item.id;
  await upsertRow(connection, 'items', 'id', serializeItem(record.item));
  for (const [table, getRows] of Object.entries(CHILD_TABLES)) {
    const rows = getRows(record);
    if (isEqual(rows, getRows(stored))) continue;
    await connection.runQuery(`DELETE FROM ${table} WHERE itemId = ?`, [itemId]);
    await insertRows(connection, table, addItemId(rows, itemId));
  }
  await rewriteSummaries(connection, [record]);
}

export async function rewriteSummaries(
  connection: SqlConnection,
  records: ItemRecord[],
): Promise<void> {
  for (const row of await buildSummaryRows(connection, records)) {
    await upsertRow(connection, 'summaries', 'itemId', row);
  }
}

async function buildSummaryRows(
  connection: SqlConnection,
  records: ItemRecord[],
): Promise<SqlRow[]> {
  const citations = await readCitations(connection, records.flatMap(getCitationIds));
  return records.map((record) => serializeSummary(buildItemSummary(record, citations)));
}
