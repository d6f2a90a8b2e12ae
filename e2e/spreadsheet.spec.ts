import { expect } from '@playwright/test';

import { createWorkbook } from '@test/fixtures/workbook';

import { test } from './previewApp';

test('the items of an imported workbook survive a restart', async ({ app }) => {
  const workbook = createWorkbook({
    Maps: [
      ['Map', 'Mapmaker', 'Year'],
      ['Île de France', 'Delisle', 1711],
    ],
  });
  await app.openScenario('empty');
  await app.pressButton('Import a spreadsheet');
  await app.pickFiles('Choose a file', {
    name: 'My maps.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(workbook),
  });
  await app.pressButton('Import 1 item');
  await app.pressButton('Done');

  await app.restartApp();

  await expect(app.findText('Île de France')).toBeVisible();
});

test('importing the exported sample collection adds nothing', async ({ app, page }) => {
  await app.openScenario();
  const { records } = await app.readCollection();
  await app.pressButton('Settings');
  await app.pressButton('Export a spreadsheet');
  await app.pressButton(`Export ${records.length} items`);
  const download = page.waitForEvent('download');
  await app.pressButton('Save to Files');
  const filePath = await (await download).path();
  await app.pressButton('Back');

  await app.pressButton('Import a spreadsheet');
  await app.pickFiles('Choose a file', filePath);

  await expect(app.findByRole('group', `Already here: ${records.length}`)).toBeVisible();
  await expect(app.findByRole('button', 'Import')).toBeDisabled();
});
