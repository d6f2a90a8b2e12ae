// expo-file-system runs on the in-memory file system that it ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { StorageFullError } from '@/domain/errors';

import { createExpoFileExchange } from './expoFileExchange';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

const fileExchange = createExpoFileExchange();
const userDirectory = new Directory(Paths.document, 'user');

beforeEach(() => userDirectory.create({ overwrite: true }));
afterEach(() => jest.restoreAllMocks());

function writeUserFile(name: string, text: string) {
  const file = new File(userDirectory, name);
  file.write(text);
  return file;
}

function readUserFiles() {
  return Object.fromEntries(
    userDirectory.list().map(({ name, uri }) => [name, new File(uri).textSync()]),
  );
}

async function exportText(name: string, ...chunks: string[]) {
  const writer = await fileExchange.createExportFile(name, 'text/csv');
  for (const chunk of chunks) await writer.appendBytes(new TextEncoder().encode(chunk));
  return writer.finishFile();
}

describe('pickFile', () => {
  beforeEach(() => {
    const { uri } = writeUserFile('maps.csv', 'Islandia');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'maps.csv', lastModified: 0 }] });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pickFile()).toBeNull();
  });

  it('measures a file whose provider reports no size', async () => {
    expect(await fileExchange.pickFile()).toMatchObject({ name: 'maps.csv', size: 8 });
  });

  it('reads a range of bytes', async () => {
    const file = await fileExchange.pickFile();

    expect(new TextDecoder().decode(await file!.readBytes(2, 4))).toBe('land');
  });

  it('deletes its copy and keeps the original', async () => {
    const file = await fileExchange.pickFile();

    file!.deleteCopy();

    expect(new Directory(Paths.cache, 'picked').list()).toEqual([]);
    expect(readUserFiles()).toEqual({ 'maps.csv': 'Islandia' });
  });

  it('deletes the copy that an earlier pick left', async () => {
    await fileExchange.pickFile();
    await fileExchange.pickFile();

    expect(new Directory(Paths.cache, 'picked').list()).toHaveLength(1);
  });

  it('rejects with StorageFullError when the copy does not fit', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(DISK_FULL_ERROR);

    await expect(fileExchange.pickFile()).rejects.toThrow(StorageFullError);
  });
});

describe('createExportFile', () => {
  it('writes the appended chunks in order', async () => {
    const file = await exportText('maps.csv', 'Title\n', 'Islandia');

    expect(new File(file.uri).textSync()).toBe('Title\nIslandia');
  });

  it('deletes the previous export', async () => {
    const previousFile = await exportText('first.csv', 'Islandia');

    await exportText('second.csv', 'Guiana');

    expect(new File(previousFile.uri).exists).toBe(false);
  });

  it('deletes a discarded file', async () => {
    const writer = await fileExchange.createExportFile('maps.csv', 'text/csv');

    await writer.discardFile();

    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });

  it('rejects with StorageFullError when the disk is full', async () => {
    jest.spyOn(File.prototype, 'create').mockImplementation(() => {
      throw DISK_FULL_ERROR;
    });

    await expect(exportText('maps.csv', 'Islandia')).rejects.toThrow(StorageFullError);
  });
});

describe('shareFile', () => {
  it('passes the file and its type to the share sheet', async () => {
    const file = await exportText('maps.csv', 'Islandia');

    await fileExchange.shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'text/csv',
      dialogTitle: 'maps.csv',
    });
  });
});

describe('saveFile', () => {
  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
  });

  it('copies the file into the picked directory', async () => {
    await fileExchange.saveFile(await exportText('maps.csv', 'Islandia'));

    expect(readUserFiles()).toEqual({ 'maps.csv': 'Islandia' });
  });

  it('numbers each copy instead of overwriting a file', async () => {
    writeUserFile('maps.csv', 'Older');
    const file = await exportText('maps.csv', 'Newer');

    await fileExchange.saveFile(file);
    await fileExchange.saveFile(file);

    expect(readUserFiles()).toEqual({
      'maps.csv': 'Older',
      'maps (2).csv': 'Newer',
      'maps (3).csv': 'Newer',
    });
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns false when the picker rejects with %s',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });

      expect(await fileExchange.saveFile(await exportText('maps.csv', 'Islandia'))).toBe(false);
    },
  );

  it('deletes only its partial copy when the disk fills', async () => {
    writeUserFile('maps.csv', 'Older');
    const file = await exportText('maps.csv', 'Newer');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      writeUserFile('maps (2).csv', 'New');
      throw DISK_FULL_ERROR;
    });

    await expect(fileExchange.saveFile(file)).rejects.toThrow(StorageFullError);
    expect(readUserFiles()).toEqual({ 'maps.csv': 'Older' });
  });
});
