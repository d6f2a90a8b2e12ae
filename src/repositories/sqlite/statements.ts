import { splitIntoBatches } from '@/domain/arrays';
import { getSearchWords } from '@/domain/text/searchText';

import type { SqlConnection, SqlRow, SqlValue } from './sqlConnection';

/** Keeps the widest table below SQLite's limit of 32,766 parameters in a statement. */
const ROWS_PER_INSERT = 500;

/** The right operand of IN for one parameter that holds a JSON array of any length. */
export const JSON_ARRAY_PARAMETER = '(SELECT value FROM json_each(?))';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function buildInsertSql(table: string, columns: string[], rowCount: number): string {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${Array(rowCount).fill(placeholders).join(', ')}`;
}

/** The keys of the first row name the columns. They come from code, never from the user's text. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of splitIntoBatches(rows, ROWS_PER_INSERT)) {
    const parameters = batch.flatMap((row) => columns.map((column) => row[column] ?? null));
    await connection.runQuery(buildInsertSql(table, columns, batch.length), parameters);
  }
}

/** INSERT OR REPLACE would delete the child rows through their cascades. */
export async function upsertRow(
  connection: SqlConnection,
  table: string,
  keyColumn: string,
  row: SqlRow,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  await connection.runQuery(
    `${buildInsertSql(table, columns, 1)} ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

/** Requires `column` to contain each of `words`. LIKE would fold only ASCII and read % and _. */
export function buildContainsCondition(column: string, words: string[]): SqlCondition {
  const conditions = words.map(() => `instr(${column}, ?) > 0`);
  return { sql: ['TRUE', ...conditions].join(' AND '), parameters: words };
}

export function buildSearchCondition(searchText: string): SqlCondition {
  return buildContainsCondition('searchText', getSearchWords(searchText));
}
