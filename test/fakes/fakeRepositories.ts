import { ItemNotFoundError } from '@/domain/errors';
import { getFileNames, getRemovedFileNames } from '@/domain/photos/photoFiles';
import type { Repositories } from '@/repositories/repositories';

import { createFakeCitationRepository } from './fakeCitationRepository';
import type { FakeDatabase } from './fakeDatabase';
import { createFakeOverviewRepository } from './fakeOverviewRepository';
import { createFakeSearchRepository } from './fakeSearchRepository';

export function createFakeRepositories(database: FakeDatabase): Repositories {
  const getDraftPhotos = (itemId: string) => database.drafts.get(itemId)?.record.photos ?? [];
  const getReferencedPhotos = (itemId: string) => [
    ...(database.records.get(itemId)?.photos ?? []),
    ...getDraftPhotos(itemId),
  ];
  const getReferencedFileNames = () =>
    getFileNames(
      [...database.records.keys(), ...database.drafts.keys()].flatMap(getReferencedPhotos),
    );

  return {
    search: createFakeSearchRepository(database),
    citations: createFakeCitationRepository(database),
    overview: createFakeOverviewRepository(database),

    items: {
      getRecord: async (itemId) => database.records.get(itemId) ?? null,
      getRecords: async (itemIds) =>
        itemIds.flatMap((itemId) => database.records.get(itemId) ?? []),
      listImportRowHashes: async () =>
        [...database.records.values()].flatMap(({ item }) => item.importRowHash ?? []),
      async insertRecords(records, onProgress) {
        database.beginWrite();
        const duplicate = records.find(({ item }) => database.records.has(item.id));
        if (duplicate) throw new Error(`itemId ${duplicate.item.id} already exists`);
        for (const record of records) database.records.set(record.item.id, record);
        onProgress?.(records.length);
      },
      async updateRecord(itemId, update) {
        database.beginWrite();
        const stored = database.records.get(itemId);
        if (!stored) throw new ItemNotFoundError(itemId);
        const record = update(stored);
        database.records.set(itemId, record);
        return { record, removedFileNames: getRemovedFileNames(stored.photos, record.photos) };
      },
      async deleteRecords(itemIds) {
        database.beginWrite();
        const fileNames = getFileNames(itemIds.flatMap(getReferencedPhotos));
        for (const itemId of itemIds) {
          database.records.delete(itemId);
          database.drafts.delete(itemId);
        }
        return fileNames;
      },
    },

    drafts: {
      listDrafts: async () => [...database.drafts.values()],
      getDraft: async (itemId) => database.drafts.get(itemId) ?? null,
      async putDraft(draft) {
        database.beginWrite();
        database.drafts.set(draft.record.item.id, draft);
      },
      async deleteDraft(itemId) {
        const fileNames = getFileNames(getDraftPhotos(itemId));
        database.drafts.delete(itemId);
        return fileNames;
      },
      async commitDraft(itemId, buildRecord) {
        database.beginWrite();
        const previousPhotos = getReferencedPhotos(itemId);
        const record = buildRecord(database.records.get(itemId) ?? null);
        database.records.set(itemId, record);
        database.drafts.delete(itemId);
        return { record, removedFileNames: getRemovedFileNames(previousPhotos, record.photos) };
      },
      getPendingPhotoTarget: async () => database.pendingPhotoTarget,
      async setPendingPhotoTarget(target) {
        database.pendingPhotoTarget = target;
      },
    },

    settings: {
      getSettings: async () => database.settings,
      async updateSettings(changes) {
        database.beginWrite();
        database.settings = { ...database.settings, ...changes };
      },
    },

    collection: {
      readCollection: async () => ({
        records: [...database.records.values()],
        citations: [...database.citations.values()],
        settings: database.settings,
      }),
      async replaceCollection({ records, citations, settings }, onProgress) {
        database.beginWrite();
        const fileNames = getReferencedFileNames();
        database.records = new Map(records.map((record) => [record.item.id, record]));
        database.citations = new Map(citations.map((citation) => [citation.id, citation]));
        database.settings = settings;
        database.drafts.clear();
        database.pendingPhotoTarget = null;
        onProgress?.(records.length);
        return fileNames;
      },
      async filterUnreferencedFiles(fileNames) {
        const referencedNames = new Set(getReferencedFileNames());
        return fileNames.filter((fileName) => !referencedNames.has(fileName));
      },
    },
  };
}
