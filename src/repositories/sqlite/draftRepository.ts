import { getFileNames, getRemovedFileNames } from '@/domain/photos/photoFiles';
import type { DraftRepository } from '@/repositories/repositories';

import type { Database } from './database';
import { deleteDrafts, readDrafts, writeDraft, type JsonRow } from './draftRows';
import { readRecord } from './readRecords';
import { insertRows } from './statements';
import { insertRecords, rewriteRecord } from './writeRecords';

export function createDraftRepository(database: Database): DraftRepository {
  return {
    listDrafts: () => database.runRead(readDrafts),

    getDraft: async (itemId) => {
      const drafts = await database.runRead(readDrafts);
      return drafts.find((draft) => draft.record.item.id === itemId) ?? null;
    },

    putDraft: (draft) => database.runInTransaction((connection) => writeDraft(connection, draft)),

    deleteDraft: (itemId) =>
      database.runInTransaction(async (connection) =>
        getFileNames(await deleteDrafts(connection, [itemId])),
      ),

    commitDraft: (itemId, buildRecord) =>
      database.runInTransaction(async (connection) => {
        const stored = await readRecord(connection, itemId);
        const record = buildRecord(stored);
        if (stored) await rewriteRecord(connection, stored, record);
        else await insertRecords(connection, [record]);
        const draftPhotos = await deleteDrafts(connection, [itemId]);
        const previousPhotos = [...(stored?.photos ?? []), ...draftPhotos];
        return { record, removedFileNames: getRemovedFileNames(previousPhotos, record.photos) };
      }),

    getPendingPhotoTarget: () =>
      database.runRead(async (connection) => {
        const [row] = await connection.runQuery<JsonRow>('SELECT json FROM pendingPhotoTarget');
        return row ? JSON.parse(row.json) : null;
      }),

    setPendingPhotoTarget: (target) =>
      database.runInTransaction(async (connection) => {
        await connection.runQuery('DELETE FROM pendingPhotoTarget');
        if (target)
          await insertRows(connection, 'pendingPhotoTarget', [{ json: JSON.stringify(target) }]);
      }),
  };
}
