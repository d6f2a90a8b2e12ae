import fc from 'fast-check';
import Papa from 'papaparse';

import { StorageFullError } from '@/domain/errors';
import { ITEM_TEXT_LABELS } from '@/domain/records/itemLabels';
import type { Item, ItemRecord } from '@/domain/records/types';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import {
  createCompleteRecord,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';
import { importFile } from '@test/fixtures/spreadsheets';

import { exportSpreadsheet } from './exportService';

async function exportText(records: ItemRecord[]) {
  const device = await createFakeDevice({ records });
  const { uri } = await exportSpreadsheet(device);
  return Buffer.from(device.fileExchange.bytesByUri.get(uri) ?? []).toString();
}

function pickExportedFields({ item, condition, notes, provenanceEntries }: ItemRecord) {
  const { finalGrade, paperNotes, watermark } = condition;
  return {
    item: { ...item, importRowHash: null, createdAt: null, updatedAt: null },
    condition: { finalGrade, paperNotes, watermark },
    notes,
    acquisition: { ...provenanceEntries.find((entry) => entry.isAcquisition), id: null },
  };
}

async function exportAndImport(record: ItemRecord) {
  const [imported] = await importFile(await createFakeDevice(), await exportText([record]));
  return pickExportedFields(imported);
}

describe('the file', () => {
  it('has the byte order mark and the line ends that Excel expects', async () => {
    expect(await exportText([createItemRecord()])).toMatch(/^\ufeffTitle,.*\r\nIslandia,.*\r\n$/);
  });

  it('has a row for each item of several batches', async () => {
    const text = await exportText(Array.from({ length: 600 }, () => createItemRecord()));

    expect(text.match(/^Islandia,/gm)).toHaveLength(600);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('escapes %j as text', async (title) => {
    const { data } = Papa.parse<string[]>(await exportText([createItemRecord({ title })]));

    expect(data[1][0]).toBe(`'${title}`);
  });

  it('is discarded when a write fails', async () => {
    const device = await createFakeDevice({ records: [createItemRecord()] });
    device.fileExchange.writeError = new StorageFullError();

    await expect(exportSpreadsheet(device)).rejects.toThrow(StorageFullError);

    expect(device.fileExchange.bytesByUri.size).toBe(0);
  });
});

describe('export, then import', () => {
  it.each<[string, Partial<Item>]>([
    ['only a title', {}],
    ['a title that looks like a row of totals', { title: 'Total' }],
    ['every text field', ITEM_TEXT_LABELS],
    [
      'a qualified year',
      {
        dateKind: 'year',
        yearFrom: 1595,
        dateQualifier: 'circa',
        dateText: '[ca. 1595]',
        century: 16,
      },
    ],
    [
      'a range that could be a month',
      { dateKind: 'range', yearFrom: 1710, yearTo: 1712, century: 18 },
    ],
    [
      'an ambiguous date text',
      {
        dateKind: 'exact',
        dateExact: '1794-06-05',
        yearFrom: 1794,
        dateText: '5/6/1794',
        century: 18,
      },
    ],
    ['an era that disagrees with the year', { dateKind: 'year', yearFrom: 1600, century: 17 }],
    ['an era without a date', { dateText: 'n.d.', century: 21 }],
    ['sizes', { imageHeightMm: 344, imageWidthMm: 2495, sheetHeightMm: 401 }],
    ['languages', { legendLanguages: ['Latin', 'Low German, Old'] }],
    ['switches', { unsigned: true, favorite: true, attributionConfidence: 'Probable' }],
    ['a print run', { printRun: 1200 }],
    ['a valuation', { valuation: { amountMinor: 1250, currency: 'JPY', date: '6 November 2021' } }],
  ])('keeps %s', async (_, itemFields) => {
    const record = createItemRecord(itemFields);

    expect(await exportAndImport(record)).toEqual(pickExportedFields(record));
  });

  it('keeps the grade and the acquisition', async () => {
    const price = { amountMinor: 190050, currency: 'GBP' };
    const acquisition = createProvenanceEntry({
      date: 'spring 1985',
      price,
      notes: 'Lot 12',
      isAcquisition: true,
    });
    const record = createCompleteRecord(
      {},
      { provenanceEntries: [createProvenanceEntry(), acquisition] },
    );

    expect(await exportAndImport(record)).toEqual(pickExportedFields(record));
  });

  it('keeps any text of formula signs, quotes, delimiters and line breaks', async () => {
    const texts = fc
      .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n aæ地🗺') })
      .filter((text) => text !== '' && text === text.trim());
    const property = fc.asyncProperty(texts, texts, async (title, note) => {
      const record = createItemRecord(
        { title, cartographer: note },
        {
          notes: { remarks: note, attributionNotes: title },
          condition: { paperNotes: note, watermark: title },
        },
      );

      expect(await exportAndImport(record)).toEqual(pickExportedFields(record));
    });

    await fc.assert(property, { seed: 1570, numRuns: 150 });
  });
});
