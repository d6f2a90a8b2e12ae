import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { classifyWriteError, deleteIfExists } from '@/platform/fileSystem';

import type { ExportFileWriter, FileExchange, PickedFile } from './fileExchange';
import { saveToPickedDirectory } from './saveToPickedDirectory';

const PICKED_DIRECTORY_NAME = 'picked';
const EXPORT_DIRECTORY_NAME = 'exports';

export function createExpoFileExchange(): FileExchange {
  return {
    pickFile,
    createExportFile,
    shareFile: ({ uri, mimeType, name }) => shareAsync(uri, { mimeType, dialogTitle: name }),
    saveFile: saveToPickedDirectory,
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // The picker's own copy runs on Android's main thread, which a large backup would block.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = await copyToCache(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    readBytes: async (offset, length) => readRange(copy, offset, length),
    deleteCopy: () => deleteIfExists(copy),
  };
}

async function copyToCache(sourceUri: string): Promise<File> {
  const copy = new File(resetCacheDirectory(PICKED_DIRECTORY_NAME), randomUUID());
  try {
    await new File(sourceUri).copy(copy);
    return copy;
  } catch (error) {
    // Classified first, because deleting the partial copy frees space.
    const classifiedError = classifyWriteError(error);
    deleteIfExists(copy);
    throw classifiedError;
  }
}

/** `File.slice` would load the whole file. */
function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function createExportFile(name: string, mimeType: string): Promise<ExportFileWriter> {
  const file = new File(resetCacheDirectory(EXPORT_DIRECTORY_NAME), name);
  const handle = runWrite(() => {
    file.create();
    return file.open(FileMode.WriteOnly);
  });
  return {
    appendBytes: async (bytes) => runWrite(() => handle.writeBytes(bytes)),
    async finishFile() {
      handle.close();
      return { uri: file.uri, name, mimeType, size: file.size };
    },
    async discardFile() {
      handle.close();
      deleteIfExists(file);
    },
  };
}

/** Returns the directory emptied of earlier files, including those that a killed process left. */
function resetCacheDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  runWrite(() => directory.create());
  return directory;
}

function runWrite<Result>(write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    throw classifyWriteError(error);
  }
}
