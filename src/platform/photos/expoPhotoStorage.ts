import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/errors';
import { classifyWriteError, deleteCacheFile, deleteIfExists } from '@/platform/fileSystem';

import type { PhotoStorage } from './photoStorage';

const JPEG_END_MARKER = [0xff, 0xd9];

export function createExpoPhotoStorage(directoryName: string): PhotoStorage {
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (fileName: string): File => new File(Paths.document, directoryName, fileName);

  async function createFile(
    fileName: string,
    writeContent: (file: File) => Promise<void> | void,
  ): Promise<void> {
    try {
      getDirectory().create({ idempotent: true });
      await writeContent(getFile(fileName));
    } catch (error) {
      deleteIfExists(getFile(fileName));
      throw classifyWriteError(error);
    }
  }

  return {
    getUri: (fileName) => getFile(fileName).uri,

    async storeTemporaryJpeg(temporaryUri, fileName) {
      try {
        // On a full Android disk the encoder can report success for a truncated file.
        if (!hasJpegEndMarker(new File(temporaryUri))) throw new StorageFullError();
        await createFile(fileName, (file) => new File(temporaryUri).move(file));
      } finally {
        // By URI: `move` points its File object at the destination.
        deleteCacheFile(temporaryUri);
      }
    },

    writeFile: (fileName, bytes) => createFile(fileName, (file) => file.write(bytes)),

    readFile: (fileName) => getFile(fileName).bytes(),

    deleteFile: async (fileName) => deleteIfExists(getFile(fileName)),

    // `info` returns plain names; `list` would create a native object for each file.
    listFileNames: async () => (getDirectory().exists ? (getDirectory().info().files ?? []) : []),

    getModificationTime: (fileName) => getFile(fileName).lastModified,
  };
}

function hasJpegEndMarker(file: File): boolean {
  if (file.size < JPEG_END_MARKER.length) return false;
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = file.size - JPEG_END_MARKER.length;
    const lastBytes = handle.readBytes(JPEG_END_MARKER.length);
    return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
  } finally {
    handle.close();
  }
}
