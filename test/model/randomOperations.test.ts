import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { StorageFullError } from '@/domain/errors';
import { getFileNames } from '@/domain/photos/photoFiles';
import { buildItemSummary } from '@/domain/search/itemSummary';
import { syncReminder } from '@/services/reminderService';
import { omitIndexFields } from '@test/fakes/fakeSearchRepository';

import { CollectionModel, describeRecord } from './collectionModel';
import { createItem, ITEM_OPERATIONS } from './operations';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 400);
const SEED = Number(process.env.MODEL_SEED ?? 1570);
const TIMEOUT_PER_OPERATION_MS = 500;

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom('createItem', 'restartApp', ...Object.keys(ITEM_OPERATIONS)),
    choice: fc.nat(9999),
    writesUntilFailure: fc.option(fc.nat(8), { freq: 2 }),
  }),
);

async function runStep(model: CollectionModel, { name, choice, writesUntilFailure }) {
  if (name === 'restartApp') return model.launchApp();
  model.scheduleFailure(writesUntilFailure);
  try {
    if (name === 'createItem' || model.items.size === 0) return await createItem(model, choice);
    const [itemId, expected] = [...model.items][choice % model.items.size];
    await ITEM_OPERATIONS[name]({ model, itemId, expected, choice });
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
  } finally {
    model.scheduleFailure(null);
  }
}

function expectAcknowledgedSaves(model: CollectionModel, records) {
  expect(records.map((record) => [record.item.id, describeRecord(record)])).toEqual([
    ...model.items,
  ]);
}

async function expectMatchingFiles({ device }: CollectionModel, records, isAfterRestart) {
  const drafts = await device.repositories.drafts.listDrafts();
  const photos = [...records, ...drafts.map((draft) => draft.record)].flatMap(
    (record) => record.photos,
  );
  const referencedNames = getFileNames(photos);
  expect(referencedNames.filter((name) => !device.photoStorage.files.has(name))).toEqual([]);
  if (isAfterRestart) expect(device.photoStorage.files.size).toBe(referencedNames.length);
}

async function expectMatchingSummaries({ device }: CollectionModel, { records, citations }) {
  const query = { filter: 'all', searchText: '', sort: 'recent' };
  const summaries = await device.repositories.search.listSummaries(query, {
    offset: 0,
    limit: records.length + 1,
  });
  expect(summaries.reverse()).toEqual(
    records.map((record) => omitIndexFields(buildItemSummary(record, citations))),
  );
}

function expectMatchingReminder(model: CollectionModel) {
  const incompleteItems = [...model.items.values()].filter(
    (item) => !item.publisher || !item.grade || item.sources.length === 0,
  );
  const message = model.device.reminderScheduler.scheduledReminder?.message;
  expect(message ? parseInt(message, 10) : null).toBe(incompleteItems.length || null);
}

it(
  'keeps records, files, summaries and the reminder consistent under random operations and failures',
  async () => {
    const directory = mkdtempSync(join(tmpdir(), 'platemark-model-'));
    const model = new CollectionModel(join(directory, 'platemark.db'));
    try {
      await model.launchApp();
      await model.device.repositories.settings.updateSettings({ remindersOn: true });

      for (const step of fc.sample(stepArbitrary, { seed: SEED, numRuns: OPERATION_COUNT })) {
        await runStep(model, step);
        await syncReminder(model.device);

        const collection = await model.device.repositories.collection.readCollection();
        expectAcknowledgedSaves(model, collection.records);
        await expectMatchingFiles(model, collection.records, step.name === 'restartApp');
        await expectMatchingSummaries(model, collection);
        expectMatchingReminder(model);
      }

      expect(model.injectedFailureCount).toBeGreaterThan(OPERATION_COUNT / 10);
    } finally {
      model.closeDatabase();
      rmSync(directory, { recursive: true });
    }
  },
  OPERATION_COUNT * TIMEOUT_PER_OPERATION_MS,
);
