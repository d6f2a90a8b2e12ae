import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/repositories/sqlite/sqlConnection';

/** Real SQLite in Node. Like a connection of expo-sqlite, it starts with foreign keys off. */
export class NodeSqlConnection implements SqlConnection {
  private readonly database: Database;

  constructor(filePath = ':memory:') {
    this.database = new Database(filePath);
    this.database.exec('PRAGMA foreign_keys = OFF');
  }

  async executeScript(sql: string) {
    this.database.exec(sql);
  }

  async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
    return this.database.all(sql, parameters) as Row[];
  }

  closeConnection() {
    this.database.close();
  }
}
