import { StorageFullError } from '@/domain/errors';
import { proposeSetup } from '@/domain/spreadsheet/importSetup';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord } from '@test/fixtures/records';
import { encodeText, importFile } from '@test/fixtures/spreadsheets';

import { pickSpreadsheet } from './importService';
import { planImport } from './planImport';
import { readTables } from './readTables';

const TWO_ROWS = 'Title,Grade\nIslandia,VG\nGuiana,';

it('stores a grade as an override with the reason "Imported" and no suggested grade', async () => {
  const [record] = await importFile(await createFakeDevice(), TWO_ROWS);

  expect(record.condition).toMatchObject({
    finalGrade: 'VeryGood',
    suggestedGrade: null,
    overrideReason: 'Imported',
    gradeHistory: [{ finalGrade: 'VeryGood' }],
  });
});

it('adds nothing when a file is imported twice', async () => {
  const device = await createFakeDevice();
  await importFile(device, TWO_ROWS);

  expect(await importFile(device, TWO_ROWS)).toHaveLength(2);
});

it('makes two items of two identical rows', async () => {
  expect(await importFile(await createFakeDevice(), 'Title\nIslandia\nIslandia')).toHaveLength(2);
});

it('adds only the further copy of a row that was imported before', async () => {
  const device = await createFakeDevice();
  await importFile(device, TWO_ROWS);

  expect(await importFile(device, `${TWO_ROWS}\nIslandia,VG`)).toHaveLength(3);
});

it('matches an edited row by its exported item ID', async () => {
  const record = createItemRecord();
  const device = await createFakeDevice({ records: [record] });

  expect(await importFile(device, `Title,Platemark ID\nRenamed,${record.item.id}`)).toEqual([
    record,
  ]);
});

it('makes another item of a row that repeats an item ID', async () => {
  const text = 'Title,Platemark ID\nIslandia,item-1\nGuiana,item-1';

  expect(await importFile(await createFakeDevice(), text)).toHaveLength(2);
});

it('reads a bare amount in the default currency of the settings', async () => {
  const device = await createFakeDevice({ settings: { defaultCurrency: 'CHF' } });

  const [record] = await importFile(device, 'Title,Value\nIslandia,40');

  expect(record.item.valuation?.currency).toBe('CHF');
});

it('leaves an omitted column out of the remarks', async () => {
  const [table] = await readTables(encodeText('Title,URL\nIslandia,example'));

  const plan = await planImport(await createFakeDevice(), {
    ...proposeSetup(table),
    mapping: ['title', 'omitted'],
  });

  expect(plan.records[0].notes.remarks).toBeNull();
});

it('stores nothing when the write fails', async () => {
  const device = await createFakeDevice();
  device.database.failNextWrite(new StorageFullError());

  await expect(importFile(device, TWO_ROWS)).rejects.toThrow(StorageFullError);

  expect(await device.repositories.search.listItemIds('title')).toEqual([]);
});

it('deletes the copy of a refused file', async () => {
  const device = await createFakeDevice();
  device.fileExchange.fileToPick = { name: 'empty.csv', bytes: new Uint8Array() };

  await expect(pickSpreadsheet(device)).rejects.toMatchObject({ code: 'noRows' });

  expect(device.fileExchange.openCopyCount).toBe(0);
});
