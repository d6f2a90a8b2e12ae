import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync } from 'fflate';

import { StorageFullError } from '@/domain/errors';
import { TaskCancelledError } from '@/services/timeSlicing';
import { createBackupBytes } from '@test/backup/backupSteps';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { createBackup } from './createBackup';

const photo = createPhoto();
let device: FakeDevice;

beforeEach(async () => {
  device = await createFakeDevice({
    records: [createItemRecord({ title: 'Islandia' }, { photos: [photo] })],
  });
});

function runUnzipTest(archive: Uint8Array) {
  const directory = mkdtempSync(join(tmpdir(), 'platemark-'));
  try {
    writeFileSync(join(directory, 'backup.zip'), archive);
    return execFileSync('unzip', ['-t', 'backup.zip'], { cwd: directory, encoding: 'utf8' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

it('writes an archive that unzip -t accepts', async () => {
  expect(runUnzipTest(await createBackupBytes(device))).toContain('No errors detected');
});

it('names the file after the local date', async () => {
  device.currentTime = new Date(2026, 10, 4, 23, 30);

  const { file } = await createBackup(device);

  expect(file.name).toBe('Platemark-backup-2026-11-04.zip');
});

it('lists each photo file with its size and checksum', async () => {
  await device.photoStorage.writeFile(photo.fileName, strToU8('123456789'));

  const entries = unzipSync(await createBackupBytes(device));

  const { photoFiles } = JSON.parse(strFromU8(entries['manifest.json']!));
  expect(photoFiles).toContainEqual({ name: photo.fileName, size: 9, crc32: 0xcbf43926 });
});

it('reports progress after the records and after each photo file', async () => {
  const fractions: number[] = [];

  await createBackup(device, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});

it('names the sheet whose photo file is missing', async () => {
  await device.photoStorage.deleteFile(photo.fileName);

  const { contents } = await createBackup(device);

  expect(contents.titlesWithMissingPhotos).toEqual(['Islandia']);
});

it('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();

  const backup = createBackup(device, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(backup).rejects.toThrow(TaskCancelledError);
  expect(device.fileExchange.bytesByUri.size).toBe(0);
});

it('leaves no file when storage is full', async () => {
  device.fileExchange.writeError = new StorageFullError();

  await expect(createBackup(device)).rejects.toThrow(StorageFullError);
  expect(device.fileExchange.bytesByUri.size).toBe(0);
});
