import type { EditorDraft } from '@/domain/editor/editorDraft';
import type { Photo } from '@/domain/records/types';

import type { SqlConnection } from './sqlConnection';
import { JSON_ARRAY_PARAMETER, upsertRow } from './statements';

export interface JsonRow {
  json: string;
}

function deserializeDraft(row: JsonRow): EditorDraft {
  return JSON.parse(row.json);
}

export async function readDrafts(connection: SqlConnection): Promise<EditorDraft[]> {
  const rows = await connection.runQuery<JsonRow>('SELECT json FROM drafts ORDER BY rowid');
  return rows.map(deserializeDraft);
}

export function writeDraft(connection: SqlConnection, draft: EditorDraft): Promise<void> {
  const row = { itemId: draft.record.item.id, json: JSON.stringify(draft) };
  return upsertRow(connection, 'drafts', 'itemId', row);
}

/** Returns the photos of the deleted drafts. */
export async function deleteDrafts(connection: SqlConnection, itemIds: string[]): Promise<Photo[]> {
  const condition = `itemId IN ${JSON_ARRAY_PARAMETER}`;
  const parameters = [JSON.stringify(itemIds)];
  const rows = await connection.runQuery<JsonRow>(
    `SELECT json FROM drafts WHERE ${condition}`,
    parameters,
  );
  if (rows.length > 0)
    await connection.runQuery(`DELETE FROM drafts WHERE ${condition}`, parameters);
  return rows.flatMap((row) => deserializeDraft(row).record.photos);
}
