import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { FileRejectedError } from '@/domain/errors';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '@/domain/spreadsheet/rejections';
import { encodeText, planFile } from '@test/fixtures/spreadsheets';
import { createWorkbook, createWorkbookEntries, zipEntries } from '@test/fixtures/workbook';

import { readTables } from './readTables';

const WORKSHEET_ENTRY = 'xl/worksheets/sheet1.xml';
const WORKSHEETS = {
  Maps: [
    ['Title', 'Year', 'Bought on'],
    ['Islandia', 1590, new Date(0)],
  ],
};

async function readCells(bytes: Uint8Array) {
  const [table] = await readTables(bytes);
  return table.rows.map((row) => row.cells);
}

function createEditedWorkbook(editXml: (xml: string) => string) {
  const entries = createWorkbookEntries(WORKSHEETS);
  return zipEntries({ ...entries, [WORKSHEET_ENTRY]: editXml(entries[WORKSHEET_ENTRY]) });
}

describe('delimited text', () => {
  it.each([
    ['commas', 'Title,Maker\n"Île, de France",Delisle'],
    ['semicolons', 'Title;Maker\nÎle, de France;Delisle'],
    ['tabs', 'Title\tMaker\nÎle, de France\tDelisle'],
    ['a byte order mark', '\ufeff"Title",Maker\n"Île, de France",Delisle'],
    ['mixed line ends', 'Title;Maker\rÎle, de France;Delisle\r\n\n'],
    ['a space after each comma', 'Title, Maker\n"Île, de France", "Delisle"'],
    ['a separator line', 'sep=;\nTitle;Maker\nÎle, de France;Delisle'],
    ['a caption above the header', 'Maps, charts, views\n\nTitle;Maker\nÎle, de France;Delisle'],
    ['empty rows and columns', 'Title;Maker;\n;;\n  \nÎle, de France;Delisle;\n;;'],
    ['decomposed accents', 'Title;Maker\nI\u0302le, de France;Delisle'],
    ['padded cells', 'Title;Maker\n Île, de France\0;Delisle '],
  ])('reads a file with %s', async (_, text) => {
    expect(await readCells(encodeText(text))).toEqual([['Île, de France', 'Delisle']]);
  });

  it('reads the quotes of an unquoted TSV file as text', async () => {
    const cells = await readCells(encodeText('Title\tYear\n"Nova" Hispania\t1650'));

    expect(cells).toEqual([['"Nova" Hispania', '1650']]);
  });

  it('reads the first row as data when the file has no header', async () => {
    expect(await readCells(encodeText('Islandia,1590\nGuiana,1635'))).toHaveLength(2);
  });

  it('finds a header that mentions a year', async () => {
    expect(await readCells(encodeText('Title,Value 1999\nIslandia,40'))).toHaveLength(1);
  });

  it('names the row whose quote is never closed', async () => {
    const bytes = encodeText('Title,Year\nIslandia,1590\n"Guiana,1635\nAfrica,1644');

    await expect(readTables(bytes)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Row 3 has a stray quotation mark'),
    });
  });

  it.each([
    ['Windows-1252', Buffer.from('Title\nÎle de France', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffTitle\nIslandia', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Title\nIslandia', 'utf16le')],
  ])('refuses %s and names the cure', async (_, bytes) => {
    await expect(readTables(bytes)).rejects.toMatchObject({
      code: 'notUtf8',
      userMessage: expect.stringContaining('“CSV UTF-8” or .xlsx'),
    });
  });
});

describe('workbooks', () => {
  it.each([
    ['a year', 1590, '1590'],
    ['a date', new Date('2019-05-25'), '2019-05-25'],
    ['a number with floating-point error', 0.1 + 0.2, '0.3'],
    ['three decimals, unlike grouped thousands', 310.125, '310.1250'],
    ['a boolean', true, 'true'],
  ])('formats %s', async (_, cell, expectedText) => {
    const workbook = createWorkbook({
      Maps: [
        ['Title', 'Notes'],
        ['Islandia', cell],
      ],
    });

    expect(await readCells(workbook)).toEqual([['Islandia', expectedText]]);
  });

  it('leaves out a worksheet without data', async () => {
    const tables = await readTables(createWorkbook({ Empty: [], ...WORKSHEETS }));

    expect(tables.map((table) => table.worksheet.name)).toEqual(['Maps']);
  });

  it('refuses a truncated workbook', async () => {
    const bytes = createWorkbook(WORKSHEETS).slice(0, -40);

    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'unreadableWorkbook' });
  });

  it('refuses an .xls workbook', async () => {
    const bytes = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1);

    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'legacyWorkbook' });
  });
});

describe('limits', () => {
  it.each(['', 'Title,Year\n'])('refuses %j, which has no data row', async (text) => {
    await expect(readTables(encodeText(text))).rejects.toMatchObject({ code: 'noRows' });
  });

  it('accepts MAX_ROW_COUNT rows', async () => {
    const bytes = encodeText(`Title${'\nIslandia'.repeat(MAX_ROW_COUNT)}`);

    expect(await readCells(bytes)).toHaveLength(MAX_ROW_COUNT);
  });

  it('refuses one row more', async () => {
    const bytes = encodeText(`Title${'\nIslandia'.repeat(MAX_ROW_COUNT + 1)}`);

    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'tooManyRows' });
  });

  it('refuses a file above MAX_FILE_BYTES', async () => {
    const bytes = new Uint8Array(MAX_FILE_BYTES + 1);

    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'fileTooLarge' });
  });

  it('refuses a workbook that declares more than MAX_UNPACKED_BYTES', async () => {
    // Deflate shrinks data 1,032 times at most, so a smaller entry could not declare this size.
    const bytes = Buffer.from(zipSync({ [WORKSHEET_ENTRY]: randomBytes(250_000) }));
    const originalSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, originalSizeOffset);

    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'unpackedTooLarge' });
  });

  it.each([
    ['C1048576', 'tooManyRows'],
    ['XFD2', 'tooManyColumns'],
  ])('refuses a workbook with a value in cell %s', async (address, code) => {
    const bytes = createEditedWorkbook((xml) => xml.replace('C2', address));

    await expect(readTables(bytes)).rejects.toMatchObject({ code });
  });

  it('accepts a distant cell that has only a format', async () => {
    const bytes = createEditedWorkbook((xml) =>
      xml.replace('</sheetData>', '<row r="60000"><c r="AMJ60000" s="1"/></row></sheetData>'),
    );

    expect(await readCells(bytes)).toHaveLength(1);
  });
});

describe('fuzzing', () => {
  function createMutations(original: Uint8Array) {
    const edit = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    return fc.array(edit, { maxLength: 6 }).map((edits) => {
      const bytes = original.slice();
      for (const [offset, byte] of edits) bytes[offset] = byte;
      return bytes;
    });
  }

  const csvToken = fc.constantFrom(
    ...',;\t\n\r" \0',
    'Title',
    'Size',
    'Paid',
    '1590',
    '3 x 4',
    '€',
  );
  const worksheetXml = encodeText(createWorkbookEntries(WORKSHEETS)[WORKSHEET_ENTRY]);

  it.each<[string, fc.Arbitrary<Uint8Array>]>([
    ['random bytes', fc.uint8Array({ maxLength: 200 })],
    ['random CSV tokens', fc.string({ unit: csvToken, size: 'medium' }).map(encodeText)],
    ['a corrupted archive', createMutations(createWorkbook(WORKSHEETS))],
    [
      'a corrupted worksheet',
      createMutations(worksheetXml).map((xml) =>
        createEditedWorkbook(() => Buffer.from(xml).toString()),
      ),
    ],
  ])('throws only FileRejectedError for %s', async (_, files) => {
    const property = fc.asyncProperty(files, (bytes) =>
      planFile(bytes).then(
        () => true,
        (error) => error instanceof FileRejectedError,
      ),
    );

    await expect(fc.assert(property, { seed: 1570, numRuns: 300 })).resolves.toBeUndefined();
  });
});
