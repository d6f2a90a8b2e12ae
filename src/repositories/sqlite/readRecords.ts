import { groupByKey, splitIntoBatches } from '@/domain/arrays';
import type {
  CitationLink,
  Comparison,
  ConservationEntry,
  ItemNotes,
  ItemRecord,
} from '@/domain/records/types';

import {
  deserializeCondition,
  deserializeItem,
  deserializePhoto,
  deserializeProvenanceEntry,
  type ConditionRow,
  type GradeHistoryRow,
  type ItemRow,
  type PhotoRow,
  type ProvenanceRow,
} from './rowMapping';
import type { SqlConnection } from './sqlConnection';
import { JSON_ARRAY_PARAMETER } from './statements';

const RECORDS_PER_READ = 1000;

export async function readRecord(
  connection: SqlConnection,
  itemId: string,
): Promise<ItemRecord | null> {
  const [record] = await readRecordBatch(connection, [itemId]);
  return record ?? null;
}

export async function readRecords(
  connection: SqlConnection,
  itemIds: string[],
): Promise<ItemRecord[]> {
  const records: ItemRecord[] = [];
  for (const batch of splitIntoBatches(itemIds, RECORDS_PER_READ)) {
    records.push(...(await readRecordBatch(connection, batch)));
  }
  return records;
}

async function readRecordBatch(
  connection: SqlConnection,
  itemIds: string[],
): Promise<ItemRecord[]> {
  const parameters = [JSON.stringify(itemIds)];

  /** Returns a function from an item ID to its rows in `table`, without the key columns. */
  async function readChildRows<Row>(
    table: string,
    orderColumn = 'position',
  ): Promise<(itemId: string) => Row[]> {
    const rows = await connection.runQuery<{ itemId: string; position?: number }>(
      `SELECT * FROM ${table} WHERE itemId IN ${JSON_ARRAY_PARAMETER} ORDER BY ${orderColumn}`,
      parameters,
    );
    const rowsByItemId = groupByKey(rows, (row) => row.itemId);
    return (id) => (rowsByItemId.get(id) ?? []).map(({ itemId, position, ...row }) => row as Row);
  }

  const [
    itemRows,
    getConditions,
    getNotes,
    getGradeHistory,
    getPhotos,
    getConservationEntries,
    getComparisons,
    getProvenanceEntries,
    getCitationLinks,
  ] = await Promise.all([
    connection.runQuery<ItemRow>(
      'SELECT items.* FROM json_each(?) AS ids CROSS JOIN items ON items.id = ids.value ORDER BY ids.key',
      parameters,
    ),
    readChildRows<ConditionRow>('conditions', 'itemId'),
    readChildRows<ItemNotes>('notes', 'itemId'),
    readChildRows<GradeHistoryRow>('gradeHistory'),
    readChildRows<PhotoRow>('photos'),
    readChildRows<ConservationEntry>('conservationEntries'),
    readChildRows<Comparison>('comparisons'),
    readChildRows<ProvenanceRow>('provenanceEntries'),
    readChildRows<CitationLink>('citationLinks'),
  ]);

  return itemRows.map((itemRow) => {
    const itemId = itemRow.id;
    const [conditionRow] = getConditions(itemId);
    const [notes] = getNotes(itemId);
    if (!conditionRow || !notes)
      throw new Error(`itemId ${itemId} has no conditions row or notes row`);
    return {
      item: deserializeItem(itemRow),
      condition: deserializeCondition(conditionRow, getGradeHistory(itemId)),
      notes,
      photos: getPhotos(itemId).map(deserializePhoto),
      conservationEntries: getConservationEntries(itemId),
      comparisons: getComparisons(itemId),
      provenanceEntries: getProvenanceEntries(itemId).map(deserializeProvenanceEntry),
      citationLinks: getCitationLinks(itemId),
    };
  });
}
