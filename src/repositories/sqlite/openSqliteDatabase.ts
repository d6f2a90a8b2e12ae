import { DatabaseVersionError } from '@/domain/errors';
import type { OpenedDatabase } from '@/repositories/repositories';

import { createCitationRepository } from './citationRepository';
import { createCollectionRepository } from './collectionRepository';
import { Database } from './database';
import { createDraftRepository } from './draftRepository';
import { createItemRepository } from './itemRepository';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { createOverviewRepository } from './overviewRepository';
import { createSearchRepository } from './searchRepository';
import { createSettingsRepository } from './settingsRepository';
import type { SqlConnection } from './sqlConnection';

/** The script at index N takes `user_version` from N to N + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Holds the summaries of a large collection in memory, which a search scans. */
const PAGE_CACHE_KIB = 32_768;

export async function openSqliteDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<OpenedDatabase> {
  const [versionRow] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length)
    throw new DatabaseVersionError(storedVersion, migrations.length);

  // Foreign keys are off on a new connection, and the pragma has no effect inside a transaction.
  await connection.executeScript(
    `PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );

  const database = new Database(connection);
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runInTransaction(() =>
      connection.executeScript(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }

  return {
    isNewDatabase: storedVersion === 0,
    repositories: {
      items: createItemRepository(database),
      search: createSearchRepository(database),
      drafts: createDraftRepository(database),
      citations: createCitationRepository(database),
      settings: createSettingsRepository(database),
      collection: createCollectionRepository(database),
      overview: createOverviewRepository(database),
    },
  };
}
