import { FileRejectedError } from '@/domain/errors';
import { updateItem } from '@/services/itemService';
import { TaskCancelledError } from '@/services/timeSlicing';
import { createBackupBytes, pickBackup } from '@test/backup/backupSteps';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord } from '@test/fixtures/records';

import { prepareRestore } from './prepareRestore';

const record = createItemRecord();
let device: FakeDevice;
let archive: Uint8Array;

beforeEach(async () => {
  device = await createFakeDevice({ records: [record] });
  archive = await createBackupBytes(device);
});

it('returns null when the user picks no file', async () => {
  expect(await prepareRestore(device)).toBeNull();
});

it('counts the items that were added after the backup', async () => {
  await device.storeData({ records: [createItemRecord()] });

  const { impact } = await pickBackup(device, archive);

  expect(impact).toMatchObject({ removedItemCount: 1, revertedItemCount: 0 });
});

it('counts the items that were changed after the backup', async () => {
  await updateItem(device, record.item.id, (stored) => ({
    ...stored,
    item: { ...stored.item, favorite: true },
  }));

  const { impact } = await pickBackup(device, archive);

  expect(impact).toMatchObject({ removedItemCount: 0, revertedItemCount: 1 });
});

it('deletes the copy of a rejected file', async () => {
  await expect(pickBackup(device, archive.slice(0, 100))).rejects.toThrow(FileRejectedError);
  expect(device.fileExchange.openCopyCount).toBe(0);
});

it('deletes the copy when it is cancelled', async () => {
  device.fileExchange.fileToPick = { name: 'backup.zip', bytes: archive };

  await expect(prepareRestore(device, { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(device.fileExchange.openCopyCount).toBe(0);
});
