import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/repositories/sqlite/sqlConnection';

export async function openExpoSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => database.execAsync(sql),

    async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, and would replace the error that names the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
