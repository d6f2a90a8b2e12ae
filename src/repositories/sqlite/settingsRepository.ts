import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import type { Settings } from '@/domain/records/types';
import type { SettingsRepository } from '@/repositories/repositories';

import type { Database } from './database';
import type { SqlConnection } from './sqlConnection';
import { upsertRow } from './statements';

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    getSettings: () => database.runRead(readSettings),
    updateSettings: (changes) =>
      database.runInTransaction((connection) => writeSettings(connection, changes)),
  };
}

/** A setting that has no row has its default value. */
export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.runQuery<{ name: string; json: string }>('SELECT * FROM settings');
  const storedEntries = rows.map((row) => [row.name, JSON.parse(row.json)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function writeSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await upsertRow(connection, 'settings', 'name', { name, json: JSON.stringify(value) });
  }
}
