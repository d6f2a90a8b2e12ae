import { printToFileAsync } from 'expo-print';

import { StorageFullError } from '@/domain/errors';
import { PAGE_MARGINS } from '@/domain/reports/paper';
import { fileSystemState, resetFileSystem } from '@test/fakes/fakeExpoFileSystem';

import { createExpoReportPrinter } from './expoReportPrinter';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const fake = jest.requireActual('@test/fakes/fakeExpoFileSystem');
  class File extends fake.File {
    async base64() {
      return Buffer.from(this.bytesSync()).toString('base64');
    }
  }
  class Directory extends fake.Directory {
    delete() {
      for (const name of this.info().files) new File(this, name).delete();
    }
  }
  return { ...fake, File, Directory };
});

const PRINTED_URI = 'file:///cache/Print/output.pdf';
const JOB = {
  html: '<p>Islandia</p>',
  paperSize: { width: 595, height: 842 },
  baseName: 'Islandia',
};
const printer = createExpoReportPrinter();

beforeEach(() => {
  resetFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    fileSystemState.bytesByUri.set(PRINTED_URI, Uint8Array.of(1, 2, 3));
    return { uri: PRINTED_URI, numberOfPages: 1 };
  });
});

describe('printToFile', () => {
  it('passes the paper size, the iOS margins and a fixed Android text zoom', async () => {
    await printer.printToFile(JOB);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: JOB.html,
      width: 595,
      height: 842,
      margins: PAGE_MARGINS,
      textZoom: 100,
    });
  });

  it('names the PDF after baseName', async () => {
    expect(await printer.printToFile(JOB)).toEqual({
      uri: expect.stringMatching(/\/Islandia\.pdf$/),
      name: 'Islandia.pdf',
      mimeType: 'application/pdf',
      size: 3,
    });
  });

  it('keeps only the file of the latest job', async () => {
    await printer.printToFile(JOB);

    const { uri } = await printer.printToFile(JOB);

    expect([...fileSystemState.bytesByUri.keys()]).toEqual([uri]);
  });

  it('rejects with StorageFullError when printing fails on a full disk', async () => {
    fileSystemState.availableDiskSpace = 0;
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('The PDF was not saved'));

    await expect(printer.printToFile(JOB)).rejects.toThrow(StorageFullError);
  });
});

describe('consumeTemporaryImage', () => {
  const temporaryUri = 'file:///cache/encoded.jpg';

  beforeEach(() => {
    fileSystemState.bytesByUri.set(temporaryUri, Uint8Array.of(1, 2, 3));
  });

  it('returns the file as base64', async () => {
    expect(await printer.consumeTemporaryImage(temporaryUri)).toBe('AQID');
  });

  it('deletes the file', async () => {
    await printer.consumeTemporaryImage(temporaryUri);

    expect(fileSystemState.bytesByUri.size).toBe(0);
  });
});
