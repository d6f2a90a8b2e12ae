export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The part of a SQLite driver that the repositories use. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. A write returns none. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
