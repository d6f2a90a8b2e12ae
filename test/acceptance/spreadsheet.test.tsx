import { screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord } from '@test/fixtures/records';
import { encodeText, importFile } from '@test/fixtures/spreadsheets';
import { createWorkbook } from '@test/fixtures/workbook';
import { launchApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const TWO_ROWS = 'Map,Mapmaker,Year\nIslandia,Ortelius,1590\nGuiana,Blaeu,1635';

let device: FakeDevice;

beforeEach(async () => {
  device = await createFakeDevice();
});

async function openFromSettings(rowName: string) {
  await launchApp(device);
  await pressButton('Settings');
  await pressButton(rowName);
}

async function chooseFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? encodeText(content) : content;
  device.fileExchange.fileToPick = { name: 'My maps', bytes };
  await openFromSettings('Import a spreadsheet');
  await pressButton('Choose a file');
}

async function pressImport() {
  const name = /^Import \d+ items?$/;
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await pressButton(name);
}

async function readRecords() {
  return (await device.repositories.collection.readCollection()).records;
}

describe('the import preview', () => {
  it('counts new rows, known rows and warnings', async () => {
    await importFile(device, TWO_ROWS);

    await chooseFile(`${TWO_ROWS}\nPlan de Paris,Jean,an VII`);

    expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already here: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('To check: 1')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    await chooseFile(TWO_ROWS);
    await screen.findByRole('button', { name: 'Import 2 items' });

    expect(await readRecords()).toEqual([]);
  });

  it('lists every warning on request', async () => {
    await chooseFile(`${TWO_ROWS}\nPlan de Paris,Jean,an VII\n,Speed,`);

    await pressButton('See all 2');

    expect(screen.getByText('Row 4: “an VII” isn’t a date we can read')).toBeOnTheScreen();
  });

  it('offers no import of a file that was imported before', async () => {
    await importFile(device, TWO_ROWS);

    await chooseFile(TWO_ROWS);

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('asks for a title column when there is none', async () => {
    await chooseFile('Year,Paid\n1590,40');

    expect(await screen.findByText('Which column holds the titles?')).toBeOnTheScreen();
  });

  it('names the cure for a file that is not UTF-8', async () => {
    await chooseFile(Buffer.from('Title\nÎle de France', 'latin1'));

    expect(await screen.findByText(/save it as “CSV UTF-8” or \.xlsx/)).toBeOnTheScreen();
  });

  it('opens the picker for another file in one tap', async () => {
    await chooseFile(TWO_ROWS);
    device.fileExchange.fileToPick = { name: 'My views', bytes: encodeText('Title\nDelft') };

    await pressButton('Choose another file');

    expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
  });

  it('checks the rows again after a failed read of the vault', async () => {
    jest
      .spyOn(device.repositories.items, 'listImportRowHashes')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await chooseFile(TWO_ROWS);

    await pressButton('Try again');

    expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
  });

  it('still names the worksheet after a change of the header row', async () => {
    await chooseFile(
      createWorkbook({ Maps: [['Title'], ['Guiana']], Views: [['Title'], ['Delft']] }),
    );

    await pressButton('Column names: Names in row 1');
    await pressControl('radio', /^No names/);

    expect(screen.getByRole('button', { name: 'Worksheet: Maps' })).toBeOnTheScreen();
  });

  it('asks before discarding changed choices', async () => {
    await chooseFile('Title,Size\nIslandia,48 x 33');
    await pressControl('radio', 'Inches');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('lists the items on the Dashboard', async () => {
    await chooseFile(TWO_ROWS);

    await pressImport();
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Guiana' })).toBeOnTheScreen();
  });

  it('follows a changed column', async () => {
    await chooseFile(TWO_ROWS);
    await pressButton('Mapmaker: Cartographer');
    await pressControl('radio', 'Engraver');

    await pressImport();

    expect((await readRecords())[0].item).toMatchObject({
      cartographer: null,
      engraver: 'Ortelius',
    });
  });

  it('follows a changed header row', async () => {
    await chooseFile('Islandia\nGuiana');
    await pressButton('Column names: Names in row 1');
    await pressControl('radio', /^No names/);

    await pressImport();

    expect(await readRecords()).toHaveLength(2);
  });

  it('follows the answer about day and month', async () => {
    await chooseFile('Title,Date\nIslandia,5/6/1794');
    await pressControl('radio', 'Day first');

    await pressImport();

    expect((await readRecords())[0].item.dateExact).toBe('1794-06-05');
  });

  it('follows the answers about sizes', async () => {
    await chooseFile('Title,Size\nIslandia,48 x 33');
    await pressControl('radio', 'Centimeters');
    await pressControl('radio', 'Width × height');

    await pressImport();

    expect((await readRecords())[0].item).toMatchObject({ imageHeightMm: 330, imageWidthMm: 480 });
  });

  it('follows the answer about the currency', async () => {
    await chooseFile('Title,Value\nIslandia,40');
    await pressButton('Currency of amounts: USD');
    await pressControl('radio', 'EUR, Euro');

    await pressImport();

    expect((await readRecords())[0].item.valuation?.currency).toBe('EUR');
  });

  it('follows the chosen worksheet', async () => {
    await chooseFile(
      createWorkbook({ Views: [['Title'], ['Delft']], Maps: [['Title', 'Year'], ['Islandia']] }),
    );
    await pressButton('Worksheet: Maps');
    await pressControl('radio', 'Views, 1 row');

    await pressImport();

    expect(await readRecords()).toMatchObject([{ item: { title: 'Delft' } }]);
  });

  it('keeps the preview open when the storage is full', async () => {
    await chooseFile(TWO_ROWS);
    device.database.failNextWrite(new StorageFullError());

    await pressImport();

    expect(await screen.findByText('Could not save — device storage full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });

  it('is undone without touching other items', async () => {
    const record = createItemRecord();
    await device.storeData({ records: [record] });
    await chooseFile(TWO_ROWS);
    await pressImport();

    await pressButton('Undo');
    await pressButton('Remove');

    expect(await screen.findByText('The import was undone')).toBeOnTheScreen();
    expect(await readRecords()).toEqual([record]);
  });
});

describe('exporting', () => {
  beforeEach(async () => {
    await device.storeData({ records: [createItemRecord()] });
    await openFromSettings('Export a spreadsheet');
  });

  it('says that only a backup holds everything', async () => {
    expect(await screen.findByText('Only a backup holds everything')).toBeOnTheScreen();
  });

  it('shares a dated CSV file', async () => {
    await pressButton('Export 1 item');
    await pressButton('Share');

    expect(device.fileExchange.sharedFiles).toMatchObject([
      { name: 'Platemark-items-2026-11-04.csv', mimeType: 'text/csv' },
    ]);
  });

  it('says when the storage is full', async () => {
    device.fileExchange.writeError = new StorageFullError();

    await pressButton('Export 1 item');

    expect(await screen.findByText('Could not save — device storage full')).toBeOnTheScreen();
  });
});

it('offers no export of an empty vault', async () => {
  await openFromSettings('Export a spreadsheet');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
