import { ItemNotFoundError } from '@/domain/errors';
import { getFileNames, getRemovedFileNames } from '@/domain/photos/photoFiles';
import type { PhotoFile } from '@/domain/records/types';
import type { ItemRepository } from '@/repositories/repositories';

import type { Database } from './database';
import { deleteDrafts } from './draftRows';
import { readRecord, readRecords } from './readRecords';
import { JSON_ARRAY_PARAMETER } from './statements';
import { insertRecords, rewriteRecord } from './writeRecords';

export function createItemRepository(database: Database): ItemRepository {
  return {
    getRecord: (itemId) => database.runRead((connection) => readRecord(connection, itemId)),

    getRecords: (itemIds) => database.runRead((connection) => readRecords(connection, itemIds)),

    listImportRowHashes: () =>
      database.runRead(async (connection) => {
        const rows = await connection.runQuery<{ importRowHash: string }>(
          'SELECT importRowHash FROM items WHERE importRowHash IS NOT NULL',
        );
        return rows.map((row) => row.importRowHash);
      }),

    insertRecords: (records, onProgress) =>
      database.runInTransaction((connection) => insertRecords(connection, records, onProgress)),

    updateRecord: (itemId, update) =>
      database.runInTransaction(async (connection) => {
        const stored = await readRecord(connection, itemId);
        if (!stored) throw new ItemNotFoundError(itemId);
        const record = update(stored);
        await rewriteRecord(connection, stored, record);
        return { record, removedFileNames: getRemovedFileNames(stored.photos, record.photos) };
      }),

    deleteRecords: (itemIds) =>
      database.runInTransaction(async (connection) => {
        const parameters = [JSON.stringify(itemIds)];
        const photos = await connection.runQuery<PhotoFile>(
          `SELECT * FROM photos WHERE itemId IN ${JSON_ARRAY_PARAMETER}`,
          parameters,
        );
        const draftPhotos = await deleteDrafts(connection, itemIds);
        await connection.runQuery(
          `DELETE FROM items WHERE id IN ${JSON_ARRAY_PARAMETER}`,
          parameters,
        );
        return getFileNames([...photos, ...draftPhotos]);
      }),
  };
}
