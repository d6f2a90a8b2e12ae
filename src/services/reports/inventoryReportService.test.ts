import type { ItemRecord } from '@/domain/records/types';
import { MAX_THUMBNAIL_ITEM_COUNT } from '@/domain/reports/inventoryEntries';
import type { PrivateField } from '@/domain/reports/privateFields';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import {
  createCompleteRecord,
  createItemRecord,
  createPhoto,
  createProvenanceEntry,
} from '@test/fixtures/records';
import { createReportRequest } from '@test/fixtures/reportRequest';

import { createInventoryReport } from './inventoryReportService';

async function printInventory(records: ItemRecord[], includedFields: PrivateField[] = []) {
  const device = await createFakeDevice({ records });
  await createInventoryReport(device, createReportRequest({ includedFields }));
  return device.reportPrinter;
}

/** Returns a record whose valuation and price paid are both the given amount. */
function createPricedRecord(amountMinor: number, currency: string) {
  const price = { amountMinor, currency };
  return createItemRecord(
    { valuation: { ...price, date: null } },
    { provenanceEntries: [createProvenanceEntry({ price, isAcquisition: true })] },
  );
}

function createPhotographedRecords(recordCount: number) {
  return Array.from({ length: recordCount }, () =>
    createItemRecord({}, { photos: [createPhoto()] }),
  );
}

describe('createInventoryReport', () => {
  it('prints the number, title, maker, date, size and grade of an item', async () => {
    const printer = await printInventory([
      createCompleteRecord({ inventoryNumber: 'M-7', imageHeightMm: 337, imageWidthMm: 492 }),
    ]);

    expect(printer.getPrintedText()).toContain(
      'M-7 Islandia Abraham Ortelius · 1590 33.7 × 49.2 cm image Fine',
    );
  });

  it('prints the sheet size of an item that has no image size', async () => {
    const printer = await printInventory([
      createItemRecord({ sheetHeightMm: 421, sheetWidthMm: 545 }),
    ]);

    expect(printer.getPrintedText()).toContain('42.1 × 54.5 cm sheet');
  });

  it('omits the columns that no item fills', async () => {
    const printer = await printInventory([createItemRecord()]);

    expect(printer.getPrintedText()).toContain('1 item Title, maker and date Grade Islandia');
  });

  it('orders items by inventory number, then the unnumbered ones by title', async () => {
    const printer = await printInventory([
      createItemRecord({ title: 'Chart B' }),
      createItemRecord({ title: 'Chart A' }),
      createItemRecord({ title: 'Chart C', inventoryNumber: 'M-10' }),
      createItemRecord({ title: 'Chart D', inventoryNumber: 'M-2' }),
    ]);

    expect(printer.getPrintedText().match(/(?<=Chart )\w/g)).toEqual(['D', 'C', 'A', 'B']);
  });

  it.each(['valuation', 'prices'] as const)(
    'never adds currencies in the %s total',
    async (field) => {
      const printer = await printInventory(
        [
          createPricedRecord(10_000, 'EUR'),
          createPricedRecord(25_050, 'EUR'),
          createPricedRecord(70_000, 'GBP'),
        ],
        [field],
      );

      expect(printer.getPrintedText()).toContain('EUR · 2 items €350.50 GBP · 1 item £700');
    },
  );

  it('counts unvalued items apart from the totals', async () => {
    const printer = await printInventory(
      [createPricedRecord(100, 'EUR'), createItemRecord()],
      ['valuation'],
    );

    expect(printer.getPrintedText()).toContain('1 item has no valuation.');
  });

  it('has a thumbnail for each of 1,000 items', async () => {
    const printer = await printInventory(createPhotographedRecords(1000));

    expect(printer.getPrintedBody().match(/<img/g)).toHaveLength(1000);
  });

  it('lists every item without a thumbnail above MAX_THUMBNAIL_ITEM_COUNT', async () => {
    const printer = await printInventory(createPhotographedRecords(MAX_THUMBNAIL_ITEM_COUNT + 1));

    expect(printer.getPrintedBody().match(/Islandia/g)).toHaveLength(MAX_THUMBNAIL_ITEM_COUNT + 1);
    expect(printer.getPrintedBody()).not.toContain('<img');
  });

  it('lists an item whose thumbnail is unreadable', async () => {
    const photos = [createPhoto({ thumbnailName: 'corrupt.jpg' })];

    const printer = await printInventory([createItemRecord({ title: 'Islandia' }, { photos })]);

    expect(printer.getPrintedText()).toContain('Islandia');
  });
});
