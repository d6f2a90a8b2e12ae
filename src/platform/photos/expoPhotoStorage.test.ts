import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/errors';

import { createExpoPhotoStorage } from './expoPhotoStorage';

const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);
const temporaryFile = new File(Paths.cache, 'encoded.jpg');
const storage = createExpoPhotoStorage('photos');

function storeJpeg(bytes = COMPLETE_JPEG) {
  temporaryFile.write(bytes);
  return storage.storeTemporaryJpeg(temporaryFile.uri, 'a.jpg');
}

/** Makes `File.move` leave a partial destination and reject with `message`. */
function mockMoveFailure(message: string) {
  jest.spyOn(File.prototype, 'move').mockImplementation(async (destination) => {
    destination.create();
    throw new Error(message);
  });
}

beforeEach(() => new Directory(Paths.document).create({ overwrite: true, intermediates: true }));
afterEach(() => jest.restoreAllMocks());

it('moves a complete JPEG from the cache into the photo directory', async () => {
  await storeJpeg();

  expect(await new File(Paths.document, 'photos/a.jpg').bytes()).toEqual(COMPLETE_JPEG);
  expect(temporaryFile.exists).toBe(false);
});

it('lists stored files by relative name', async () => {
  await storeJpeg();

  expect(await storage.listFileNames()).toEqual(['a.jpg']);
});

it('rejects a truncated JPEG as a full disk and leaves no file', async () => {
  await expect(storeJpeg(COMPLETE_JPEG.slice(0, 3))).rejects.toThrow(StorageFullError);

  expect(await storage.listFileNames()).toEqual([]);
  expect(temporaryFile.exists).toBe(false);
});

it('resolves a file name against a document directory that has moved', () => {
  const movedDirectory = new Directory('file:///container-2/documents');
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(storage.getUri('a.jpg')).toBe('file:///container-2/documents/photos/a.jpg');
});

it('reports ENOSPC as a full disk and deletes the partial file', async () => {
  mockMoveFailure('write failed: ENOSPC');

  await expect(storeJpeg()).rejects.toThrow(StorageFullError);

  expect(await storage.listFileNames()).toEqual([]);
  expect(temporaryFile.exists).toBe(false);
});

it('reports a localized error as a full disk when free space is low', async () => {
  mockMoveFailure('Nicht genügend Speicherplatz');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1024);

  await expect(storeJpeg()).rejects.toThrow(StorageFullError);
});

it('rethrows another error when there is free space', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Permission denied');
  });

  await expect(storage.writeFile('a.jpg', COMPLETE_JPEG)).rejects.toThrow('Permission denied');
});
