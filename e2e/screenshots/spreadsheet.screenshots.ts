import { createWorkbook } from '@test/fixtures/workbook';

import { test, type PreviewApp } from '../previewApp';

const COLLECTOR_WORKBOOK = createWorkbook({
  Maps: [
    ['Map', 'Mapmaker', 'Year', 'Paid', 'Framed?', 'Condition'],
    ['Americæ Sive Novi Orbis', 'Ortelius', '[ca. 1595]', '€ 4.250,00', 'yes', 'VG'],
    ['Plan de Paris', 'Jean', 'an VII', '€ 310,50', 'no', 'Good'],
    ['Islandia', 'Ortelius', 1590, 'a gift', 'yes', 'Fine'],
    ['Guiana', 'Blaeu', 1635, '€ 900,00', 'no', 'near fine'],
  ],
});

const AMBIGUOUS_WORKBOOK = createWorkbook({
  'Maps and charts': [
    ['My collection'],
    [
      'Title',
      'Size',
      'Bought on',
      'Price',
      'What the dealer told me about it at the fair',
      'Notes',
    ],
    ['Islandia', '33.5 x 48.7', '5/6/2019', 4250, 'From a broken atlas of 1592, he thought'],
  ],
  Wishlist: [['Title'], ['Leo Belgicus']],
});

async function chooseFile(app: PreviewApp, name: string, bytes: Uint8Array) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  await app.pickFiles(/^Choose (a|another) file$/, file);
}

async function openImport(app: PreviewApp) {
  await app.openScenario('empty');
  await app.pressButton('Import a spreadsheet');
}

test('import', async ({ app }) => {
  await openImport(app);
  await app.captureAllWidths('import-choose');
  await chooseFile(app, 'Maps.csv', Buffer.from('Title\nÎle de France', 'latin1'));
  await app.findText('Nothing was imported').waitFor();
  await app.captureScreen('import-refused');
  await chooseFile(app, 'My maps.xlsx', COLLECTOR_WORKBOOK);
  await app.findByRole('button', 'Import 4 items').waitFor();
  await app.captureAllWidths('import-preview');
  await app.pressButton('See all 3');
  await app.captureScreen('import-warnings');
  await app.pressButton('Close');
  await app.pressButton('Mapmaker: Cartographer');
  await app.captureScreen('import-fields');
  await app.pressButton('Close');
  await app.pressButton('Import 4 items');
  await app.findByRole('button', 'Undo').waitFor();
  await app.captureAllWidths('import-result');
  await app.pressButton('Undo');
  await app.captureScreen('import-undo');
  await app.pressButton('Remove');
  await app.captureScreen('import-undone');
  await app.pressButton('Import 4 items');
  await app.pressButton('Done');
  await app.pressButton('Settings');
  await app.pressButton('Import a spreadsheet');
  await chooseFile(app, 'My maps.xlsx', COLLECTOR_WORKBOOK);
  await app.findText('Nothing new to import').waitFor();
  await app.captureScreen('import-nothing-new');
});

test('import questions', async ({ app }) => {
  await openImport(app);
  await chooseFile(app, 'Collection inventory, final version (2).xlsx', AMBIGUOUS_WORKBOOK);
  await app.pressControl('radio', 'Day first');
  await app.pressControl('radio', 'Centimeters');
  await app.captureAllWidths('import-questions');
  await app.pressButton('Title: Title');
  await app.pressControl('radio', 'Leave out');
  await app.captureAllWidths('import-no-title');
  await app.pressButton(/^Column names/);
  await app.captureScreen('import-header-row');
});

test('import progress', async ({ app }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `Sheet ${index},c. 1650,34 x 49 cm`);
  await openImport(app);
  await chooseFile(app, 'Library.csv', Buffer.from(['Title,Date,Size', ...rows].join('\n')));
  await app.pressButton('Import 10,000 items');
  await app.captureScreen('import-progress');
});

test('export', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Settings');
  await app.pressButton('Export a spreadsheet');
  await app.captureAllWidths('export');
  await app.pressButton(/^Export \d+ items$/);
  await app.pressButton('Save to Files');
  await app.captureAllWidths('export-ready');
});

test('export of an empty vault', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressButton('Settings');
  await app.pressButton('Export a spreadsheet');
  await app.captureScreen('export-empty');
});
