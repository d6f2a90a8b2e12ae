import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { SAMPLE_IMAGE_DIRECTORY, test } from '../previewApp';

const LONG_TITLE =
  'Nova et accuratissima totius terrarum orbis tabula, with the latest discoveries '
    .repeat(4)
    .slice(0, 300)
    .trim();

test('dashboard', async ({ app, page }) => {
  await app.openScenario();
  await app.captureAllWidths('dashboard-list');
  await app.pressButton(/^Sort/);
  await app.captureScreen('dashboard-sort');
  await app.pressControl('radio', 'Oldest first');
  await app.pressButton('Show as gallery');
  await app.captureAllWidths('dashboard-gallery');
  await page.getByRole('searchbox').fill('atlantis');
  await app.captureScreen('dashboard-no-match');
});

test('empty dashboard and draft recovery', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.captureAllWidths('dashboard-empty');
  await app.pressButton('Add a sheet');
  await app.fillField('Title', 'Chart of the Baltic');
  await page.waitForTimeout(1000);
  await app.restartApp();
  await app.captureScreen('dashboard-draft');
  await app.pressButton('Continue');
  await app.captureScreen('editor-recovered');
  await app.pressButton('Save');
  await app.findByRole('button', 'Edit').waitFor();
  await app.captureScreen('detail-title-only');
});

test('startup failure', async ({ app, page }) => {
  await page.goto('/?scenario=startup-failure');
  await app.findByRole('button', 'Retry').waitFor();
  await app.captureScreen('startup-failure');
});

test('detail', async ({ app }) => {
  await app.openScenario();
  await app.openItem('Maris Pacifici');
  await app.captureAllWidths('detail');
  await app.pressButton('View front photo');
  await app.captureScreen('photo-viewer');
  await app.pressButton('Close');
  await app.pressButton('Edition & Printing');
  await app.findByRole('button', 'Delete this sheet').scrollIntoViewIfNeeded();
  await app.captureScreen('detail-scrolled');
  await app.pressButton('Delete this sheet');
  await app.captureScreen('detail-delete');
});

test('long content', async ({ app }) => {
  const photos = [
    createPhoto(),
    ...Array.from({ length: 29 }, () => createPhoto({ role: 'detail' })),
  ];
  await app.openScenario();
  await app.storeRecords([
    createItemRecord({ title: LONG_TITLE, createdAt: new Date().toISOString() }, { photos }),
  ]);
  await app.captureScreen('dashboard-long-title');
  await app.openItem('Nova et accuratissima');
  await app.captureScreen('detail-long-content');
  await app.pressButton('Edit');
  await app.findByRole('textbox', 'Title').scrollIntoViewIfNeeded();
  await app.captureScreen('editor-long-content');
});

test('editor', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Add a sheet');
  await app.pressButton('Add front photo');
  await app.captureScreen('editor-photo-source');
  await app.pickFiles('Library', `${SAMPLE_IMAGE_DIRECTORY}/iceland.jpg`);
  await app.fillField('Title', 'Islandia');
  await app.fillField('Year', 'ca. MDXC');
  await app.captureAllWidths('editor-identification');
  await app.pressButton(/^You may already have this/);
  await app.findByRole('heading', 'Islandia').waitFor();
  await app.captureAllWidths('editor-similar-item');
  await app.pressButton('Close');
  await app.pressControl('radio', 'Range');
  await app.fillField('From', '1720');
  await app.fillField('To', '1700');
  await app.pressControl('radio', 'Inches');
  await app.fillField('Image height', '13 1/2');
  await app.fillField('Image width', '19¼');
  await app.pressButton('Save');
  await app.captureScreen('editor-range-error');
  await app.pressButton('Next: Makers');
  await app.fillField('Cartographer', 'a');
  await app.captureScreen('editor-makers');
  await app.pressControl('tab', 'Edition & Printing');
  await app.pressButton('Latin');
  await app.captureScreen('editor-edition');
  await app.pressButton('Cancel');
  await app.captureScreen('editor-discard');
});

test('editor on a full disk', async ({ app }) => {
  await app.openScenario('storage-full');
  await app.openItem('Islandia');
  await app.pressButton('Edit');
  await app.pressControl('radio', 'Exact');
  await app.fillField('Day', '20');
  await app.pressButton(/^Month/);
  await app.pressControl('radio', 'May');
  await app.pressButton('Save');
  await app.findText('Could not save — device storage full').waitFor();
  await app.captureScreen('editor-storage-full');
});
