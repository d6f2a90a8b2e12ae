import { StorageFullError } from '@/domain/errors';
import { fileSystemState, resetFileSystem } from '@test/fakes/fakeExpoFileSystem';

import { createExpoPhotoStorage } from './expoPhotoStorage';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

const TEMPORARY_URI = 'file:///cache/encoded.jpg';
const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);
const storage = createExpoPhotoStorage('photos');

function storeJpeg(bytes = COMPLETE_JPEG) {
  fileSystemState.bytesByUri.set(TEMPORARY_URI, bytes);
  return storage.storeTemporaryJpeg(TEMPORARY_URI, 'a.jpg');
}

beforeEach(resetFileSystem);

it('moves a complete JPEG from the cache into the photo directory', async () => {
  await storeJpeg();

  expect([...fileSystemState.bytesByUri]).toEqual([
    ['file:///container-1/documents/photos/a.jpg', COMPLETE_JPEG],
  ]);
});

it('lists stored files by relative name', async () => {
  await storeJpeg();

  expect(await storage.listFileNames()).toEqual(['a.jpg']);
});

it('rejects a truncated JPEG as a full disk and leaves no file', async () => {
  await expect(storeJpeg(COMPLETE_JPEG.slice(0, 3))).rejects.toThrow(StorageFullError);

  expect(fileSystemState.bytesByUri.size).toBe(0);
});

it('resolves a file name against a document directory that has moved', () => {
  fileSystemState.documentUri = 'file:///container-2/documents';

  expect(storage.getUri('a.jpg')).toBe('file:///container-2/documents/photos/a.jpg');
});

it('reports ENOSPC as a full disk and deletes the partial file', async () => {
  fileSystemState.writeError = new Error('write failed: ENOSPC');

  await expect(storeJpeg()).rejects.toThrow(StorageFullError);

  expect(fileSystemState.bytesByUri.size).toBe(0);
});

it('reports a localized error as a full disk when free space is low', async () => {
  fileSystemState.writeError = new Error('Nicht genügend Speicherplatz');
  fileSystemState.availableDiskSpace = 1024;

  await expect(storage.writeFile('a.jpg', COMPLETE_JPEG)).rejects.toThrow(StorageFullError);
});

it('passes on another error when there is free space', async () => {
  fileSystemState.writeError = new Error('Permission denied');

  await expect(storage.writeFile('a.jpg', COMPLETE_JPEG)).rejects.toThrow('Permission denied');
});
