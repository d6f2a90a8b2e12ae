import { getFileNames } from '@/domain/photos/photoFiles';
import type { Citation, PhotoFile } from '@/domain/records/types';
import type { CollectionRepository } from '@/repositories/repositories';

import { CITATION_COLUMNS, serializeCitation } from './citationRows';
import type { Database } from './database';
import { readDrafts } from './draftRows';
import { readRecords } from './readRecords';
import { readSettings, writeSettings } from './settingsRepository';
import type { SqlConnection } from './sqlConnection';
import { insertRows } from './statements';
import { insertRecords } from './writeRecords';

export function createCollectionRepository(database: Database): CollectionRepository {
  return {
    readCollection: () =>
      database.runRead(async (connection) => {
        const rows = await connection.runQuery<{ id: string }>(
          'SELECT id FROM items ORDER BY rowid',
        );
        const itemIds = rows.map((row) => row.id);
        return {
          records: await readRecords(connection, itemIds),
          citations: await connection.runQuery<Citation>(
            `SELECT ${CITATION_COLUMNS} FROM citations ORDER BY rowid`,
          ),
          settings: await readSettings(connection),
        };
      }),

    replaceCollection: ({ records, citations, settings }, onProgress) =>
      database.runInTransaction(async (connection) => {
        const photos = await connection.runQuery<PhotoFile>('SELECT * FROM photos');
        const draftPhotos = await readDraftPhotos(connection);
        await connection.executeScript(
          'DELETE FROM items; DELETE FROM citations; DELETE FROM drafts; DELETE FROM pendingPhotoTarget',
        );
        await insertRows(connection, 'citations', citations.map(serializeCitation));
        await insertRecords(connection, records, onProgress);
        await writeSettings(connection, settings);
        return getFileNames([...photos, ...draftPhotos]);
      }),

    filterUnreferencedFiles: (fileNames) =>
      database.runRead(async (connection) => {
        const rows = await connection.runQuery<{ value: string }>(
          `SELECT value FROM json_each(?)
           WHERE NOT EXISTS (SELECT 1 FROM photos WHERE fileName = value OR thumbnailName = value)`,
          [JSON.stringify(fileNames)],
        );
        const draftFileNames = new Set(getFileNames(await readDraftPhotos(connection)));
        return rows.map((row) => row.value).filter((fileName) => !draftFileNames.has(fileName));
      }),
  };
}

async function readDraftPhotos(connection: SqlConnection): Promise<PhotoFile[]> {
  const drafts = await readDrafts(connection);
  return drafts.flatMap((draft) => draft.record.photos);
}
