import * as fc from 'fast-check';

import { getFileNames } from '@/domain/photos/photoFiles';
import {
  createBackupBytes,
  createSqliteDevice,
  editArchive,
  readRecordsWithBytes,
  restoreBytes,
} from '@test/backup/backupSteps';
import { collectionArbitrary } from '@test/backup/collectionArbitrary';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { createComparison, createItemRecord, createPhoto } from '@test/fixtures/records';

import { wasRestoreInterrupted } from './restoreBackup';

const ZIP_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0x50, 0x4b, 0x07, 0x08],
  [0x50, 0x4b, 0x01, 0x02],
  [0x50, 0x4b, 0x05, 0x06],
];

const photoBytesArbitrary = fc
  .array(fc.oneof(fc.array(fc.nat(255)), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((chunks) => Uint8Array.from(chunks.flat()));

function createPhotographedRecord() {
  return createItemRecord({}, { photos: [createPhoto()] });
}

async function restoreOnEmptyDevice(source: FakeDevice) {
  const target = await createSqliteDevice();
  await restoreBytes(target, await createBackupBytes(source));
  return target;
}

it('restores any collection with equal records and identical photo bytes', async () => {
  const property = fc.asyncProperty(
    collectionArbitrary,
    fc.gen(),
    async (collection, generateValue) => {
      const source = await createSqliteDevice(collection);
      for (const fileName of await source.photoStorage.listFileNames()) {
        const bytes = generateValue(() => photoBytesArbitrary);
        await source.photoStorage.writeFile(fileName, bytes);
      }

      const target = await restoreOnEmptyDevice(source);

      const { citations, settings } = await target.repositories.collection.readCollection();
      expect(await readRecordsWithBytes(target)).toEqual(await readRecordsWithBytes(source));
      expect(citations).toEqual(collection.citations);
      expect(settings).toMatchObject(collection.settings);
    },
  );
  await fc.assert(property, { seed: 1570, numRuns: 50 });
});

it('keeps the order of records that span several entries', async () => {
  const records = Array.from({ length: 450 }, () => createItemRecord());

  const target = await restoreOnEmptyDevice(await createSqliteDevice({ records }));

  expect(await readRecordsWithBytes(target)).toEqual(records);
});

it('restores a backup that was unzipped and compressed again', async () => {
  const source = await createSqliteDevice({ records: [createPhotographedRecord()] });
  const compressedArchive = editArchive(await createBackupBytes(source), () => {});
  const target = await createSqliteDevice();

  await restoreBytes(target, compressedArchive);

  expect(await readRecordsWithBytes(target)).toEqual(await readRecordsWithBytes(source));
});

it('restores a date that is still tomorrow on the restoring phone', async () => {
  const record = createItemRecord({ dateKind: 'exact', dateExact: '2027-01-01', yearFrom: 2027 });
  const archive = await createBackupBytes(await createSqliteDevice({ records: [record] }));
  const target = await createSqliteDevice();
  target.currentTime = new Date(2026, 11, 31);

  await restoreBytes(target, archive);

  expect(await readRecordsWithBytes(target)).toEqual([record]);
});

it('restores a recent date on a phone whose clock is years behind', async () => {
  const record = createItemRecord({ dateKind: 'year', yearFrom: 2025 });
  const archive = await createBackupBytes(await createSqliteDevice({ records: [record] }));
  const target = await createSqliteDevice();
  target.currentTime = new Date(2020, 0, 1);

  await restoreBytes(target, archive);

  expect(await readRecordsWithBytes(target)).toEqual([record]);
});

describe('a photo with files that were unreadable at backup', () => {
  const photo = createPhoto({ caption: 'Before cleaning' });

  async function restoreWithoutFiles(...fileNames: string[]) {
    const comparisons = [createComparison({ photoId: photo.id })];
    const record = createItemRecord({}, { photos: [photo], comparisons });
    const source = await createSqliteDevice({ records: [record] });
    for (const fileName of fileNames) await source.photoStorage.deleteFile(fileName);
    return (await readRecordsWithBytes(await restoreOnEmptyDevice(source)))[0]!;
  }

  it.each(['fileName', 'thumbnailName'] as const)(
    'has both files when only its %s was missing',
    async (key) => {
      const { photos } = await restoreWithoutFiles(photo[key]);

      expect(photos).toMatchObject([
        { caption: 'Before cleaning', bytes: expect.anything(), thumbnailBytes: expect.anything() },
      ]);
    },
  );

  it('is removed, also from its comparison, when both files were missing', async () => {
    const record = await restoreWithoutFiles(photo.fileName, photo.thumbnailName);

    expect(record).toMatchObject({ photos: [], comparisons: [{ photoId: null }] });
  });
});

it('writes photos under generated names, whatever their entries are named', async () => {
  const photo = createPhoto({ fileName: '../SQLite/platemark.db', thumbnailName: '/thumb.jpg' });
  const source = await createSqliteDevice({ records: [createItemRecord({}, { photos: [photo] })] });
  const target = await createSqliteDevice();
  target.generateId = () => 'generated';

  await restoreBytes(target, await createBackupBytes(source));

  expect(await target.photoStorage.listFileNames()).toEqual([
    'generated.jpg',
    'generated.thumb.jpg',
  ]);
});

it('sets lastBackupAt to the time of the restored backup', async () => {
  const source = await createSqliteDevice();
  source.getCurrentTime = () => new Date('2026-03-01T09:00:00.000Z');

  const target = await restoreOnEmptyDevice(source);

  const { lastBackupAt } = await target.repositories.settings.getSettings();
  expect(lastBackupAt).toBe('2026-03-01T09:00:00.000Z');
});

it('reports a restore that stopped before its transaction as interrupted', async () => {
  const device = await createSqliteDevice();
  const archive = await createBackupBytes(device);

  await new Promise<void>((reportStop) => {
    device.repositories.collection.replaceCollection = () => new Promise(() => reportStop());
    restoreBytes(device, archive);
  });

  expect(await wasRestoreInterrupted(device)).toBe(true);
});

it('does not report a finished restore as interrupted', async () => {
  const target = await restoreOnEmptyDevice(await createSqliteDevice());

  expect(await wasRestoreInterrupted(target)).toBe(false);
});

describe('over an existing collection', () => {
  let source: FakeDevice;
  let target: FakeDevice;

  beforeEach(async () => {
    source = await createSqliteDevice({ records: [createPhotographedRecord()] });
    target = await createSqliteDevice({ records: [createPhotographedRecord()] });
    await restoreBytes(target, await createBackupBytes(source));
  });

  it('leaves only the records of the backup', async () => {
    expect(await readRecordsWithBytes(target)).toEqual(await readRecordsWithBytes(source));
  });

  it('deletes the files of the replaced photos', async () => {
    const { records } = await target.repositories.collection.readCollection();

    expect(await target.photoStorage.listFileNames()).toEqual(getFileNames(records[0]!.photos));
  });
});
