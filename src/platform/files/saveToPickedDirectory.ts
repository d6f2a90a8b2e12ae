import { Directory, File, Paths } from 'expo-file-system';

import { classifyWriteError } from '@/platform/fileSystem';

import type { ExportFile } from './fileExchange';

/** The directory picker reports a cancellation as an error: on Android, then on iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Never overwrites, since the existing file can be the only good backup. False on cancellation. */
export async function saveToPickedDirectory(file: ExportFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;

  const name = findUnusedName(directory, file.name);
  try {
    await copyWithName(file.uri, directory, name);
    return true;
  } catch (error) {
    // Classified first, because deleting the partial copy frees space.
    const classifiedError = classifyWriteError(error);
    const partialCopy = directory.list().find((entry) => entry.name === name);
    partialCopy?.delete();
    throw classifiedError;
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (CANCELLATION_CODES.includes(code)) return null;
    throw error;
  }
}

/** Returns `preferredName`, or the first of "name (2).ext", "name (3).ext" that is free. */
function findUnusedName(directory: Directory, preferredName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name: stem, ext: extension } = Paths.parse(preferredName);
  let name = preferredName;
  for (let copyNumber = 2; usedNames.has(name); copyNumber++) {
    name = `${stem} (${copyNumber})${extension}`;
  }
  return name;
}

/** A copy into an Android document tree always takes the name of its source. */
async function copyWithName(sourceUri: string, directory: Directory, name: string): Promise<void> {
  const source = new File(sourceUri);
  if (source.name === name) return source.copy(directory);

  await source.move(new File(source.parentDirectory, name));
  try {
    await source.copy(directory);
  } finally {
    await source.move(new File(sourceUri));
  }
}
