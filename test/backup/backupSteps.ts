import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import { createBackup } from '@/services/backup/createBackup';
import { prepareRestore } from '@/services/backup/prepareRestore';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { FakeDevice, type InitialData } from '@test/fakes/fakeDevice';
import { NodeSqlConnection } from '@test/nodeSqlConnection';

export async function createSqliteDevice(
  initialData: InitialData = {},
  connection = new NodeSqlConnection(),
) {
  const device = new FakeDevice();
  device.repositories = (await openSqliteDatabase(connection)).repositories;
  await device.storeData(initialData);
  return device;
}

export async function createBackupBytes(device: FakeDevice) {
  const { file } = await createBackup(device);
  return device.fileExchange.bytesByUri.get(file.uri)!;
}

export async function pickBackup(device: FakeDevice, bytes: Uint8Array) {
  device.fileExchange.fileToPick = { name: 'backup.zip', bytes };
  return (await prepareRestore(device))!;
}

export async function restoreBytes(device: FakeDevice, bytes: Uint8Array) {
  const { backup } = await pickBackup(device, bytes);
  await restoreBackup(device, backup);
}

/** Returns the stored records, with the bytes of each photo file in place of its name. */
export async function readRecordsWithBytes(device: FakeDevice) {
  const { records } = await device.repositories.collection.readCollection();
  const getBytes = (fileName: string) => device.photoStorage.files.get(fileName)?.bytes;
  return records.map((record) => ({
    ...record,
    photos: record.photos.map(({ fileName, thumbnailName, ...photo }) => ({
      ...photo,
      bytes: getBytes(fileName),
      thumbnailBytes: getBytes(thumbnailName),
    })),
  }));
}

/** Unzips `archive`, applies `editEntries` and zips it again, with compression. */
export function editArchive(archive: Uint8Array, editEntries: (entries: Unzipped) => void) {
  const entries = unzipSync(archive);
  editEntries(entries);
  return zipSync(entries);
}

export function editJsonEntry<Value>(
  archive: Uint8Array,
  entryName: string,
  editValue: (value: Value) => void,
) {
  return editArchive(archive, (entries) => {
    const value = JSON.parse(strFromU8(entries[entryName]!));
    editValue(value);
    entries[entryName] = strToU8(JSON.stringify(value));
  });
}
