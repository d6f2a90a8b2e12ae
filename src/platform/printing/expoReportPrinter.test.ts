import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { StorageFullError } from '@/domain/errors';
import { PAGE_MARGINS } from '@/domain/reports/paper';

import { createExpoReportPrinter } from './expoReportPrinter';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const JOB = {
  html: '<p>Islandia</p>',
  paperSize: { width: 595, height: 842 },
  baseName: 'Islandia',
};
const printer = createExpoReportPrinter();

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const printedFile = new File(Paths.cache, 'output.pdf');
    printedFile.write(Uint8Array.of(1, 2, 3));
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

afterEach(() => jest.restoreAllMocks());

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
    const earlierReport = await printer.printToFile(JOB);

    const latestReport = await printer.printToFile(JOB);

    expect(new File(earlierReport.uri).exists).toBe(false);
    expect(new File(latestReport.uri).exists).toBe(true);
  });

  it('rejects with StorageFullError when printing fails on a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('The PDF was not saved'));

    await expect(printer.printToFile(JOB)).rejects.toThrow(StorageFullError);
  });
});

describe('consumeTemporaryImage', () => {
  const temporaryFile = new File(Paths.cache, 'encoded.jpg');

  beforeEach(() => {
    temporaryFile.write(Uint8Array.of(1, 2, 3));
  });

  it('returns the file as base64', async () => {
    expect(await printer.consumeTemporaryImage(temporaryFile.uri)).toBe('AQID');
  });

  it('deletes the file', async () => {
    await printer.consumeTemporaryImage(temporaryFile.uri);

    expect(temporaryFile.exists).toBe(false);
  });
});
