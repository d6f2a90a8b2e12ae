import { DatabaseVersionError, StorageFullError } from '@/domain/errors';
import { setNoteFields } from '@/domain/records/recordUpdates';
import { createItemRecord } from '@test/fixtures/records';
import { NodeSqlConnection } from '@test/nodeSqlConnection';

import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { openSqliteDatabase } from './openSqliteDatabase';

const record = createItemRecord();
const itemId = record.item.id;
let connection;
let repositories;

beforeEach(async () => {
  connection = new NodeSqlConnection();
  ({ repositories } = await openSqliteDatabase(connection, [INITIAL_SCHEMA]));
  await repositories.items.insertRecords([record]);
});

it('reports a database as new only when it creates it', async () => {
  expect((await openSqliteDatabase(new NodeSqlConnection())).isNewDatabase).toBe(true);
  expect((await openSqliteDatabase(connection)).isNewDatabase).toBe(false);
});

it('runs only the migrations that the database lacks', async () => {
  await openSqliteDatabase(connection, [INITIAL_SCHEMA, 'CREATE TABLE added (id TEXT)']);

  expect(await connection.runQuery('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

it('rolls back a migration that fails', async () => {
  await expect(
    openSqliteDatabase(connection, [INITIAL_SCHEMA, 'DELETE FROM items; INVALID SQL']),
  ).rejects.toThrow();

  expect(await repositories.items.getRecord(itemId)).toEqual(record);
});

it('refuses a database from a newer version and leaves it unchanged', async () => {
  await connection.executeScript('PRAGMA user_version = 99');

  await expect(openSqliteDatabase(connection)).rejects.toThrow(DatabaseVersionError);

  expect(await connection.runQuery('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
});

describe('on a full disk', () => {
  const addLongRemarks = setNoteFields({ remarks: 'x'.repeat(100_000) });

  beforeEach(() => connection.executeScript('PRAGMA max_page_count = 1'));

  it('rejects with StorageFullError and keeps the stored record', async () => {
    await expect(repositories.items.updateRecord(itemId, addLongRemarks)).rejects.toThrow(
      StorageFullError,
    );

    expect(await repositories.items.getRecord(itemId)).toEqual(record);
  });

  it('accepts the same write once there is space', async () => {
    await repositories.items.updateRecord(itemId, addLongRemarks).catch(() => undefined);
    await connection.executeScript('PRAGMA max_page_count = 10000');

    await repositories.items.updateRecord(itemId, addLongRemarks);

    expect(await repositories.items.getRecord(itemId)).toEqual(addLongRemarks(record));
  });
});
