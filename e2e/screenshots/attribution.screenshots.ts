import { createComparison, createItemRecord, createPhoto } from '@test/fixtures/records';

import { openWorkspace, SAMPLE_TITLE } from '../attributionActions';
import { test } from '../previewApp';

test('attribution workspace and compare view', async ({ app }) => {
  await app.openScenario();
  await openWorkspace(app, SAMPLE_TITLE);
  await app.captureAllWidths('attribution');
  await app.pressButton(/^Willem Blaeu, 3 consistent/);
  await app.captureScreen('attribution-set-cartographer');
  await app.pressButton('Set');
  await app.pressButton('Compare photos: Cartouche · Willem Blaeu');
  await app.captureAllWidths('attribution-compare');
  await app.pressButton('Close');
  await app.findText(/^The ship follows/).scrollIntoViewIfNeeded();
  await app.captureScreen('attribution-scrolled');
  await app.pressButton('Back');
  await app.findByRole('button', 'Delete this sheet').scrollIntoViewIfNeeded();
  await app.captureScreen('attribution-detail');
  await app.pressButton('Edit');
  await app.pressControl('tab', 'Attribution');
  await app.findByRole('button', 'Browse the style guide').scrollIntoViewIfNeeded();
  await app.captureScreen('attribution-editor');
});

test('comparison form', async ({ app }) => {
  await app.openScenario();
  await openWorkspace(app, 'Polus Arcticus');
  await app.captureScreen('attribution-empty');
  await app.pressButton('Add a comparison');
  await app.pressButton('Save Comparison');
  await app.captureScreen('attribution-form-error');
  await app.pressButton('Add photo of this sheet');
  await app.captureScreen('attribution-own-photo');
  await app.pressButton('Copy photo 1, front');
  await app.pressButton('Add reference photo');
  await app.captureScreen('attribution-reference-sheets');
  await app.pressButton(/^Africae nova descriptio/);
  await app.captureScreen('attribution-reference-photos');
  await app.pressButton('Copy photo 1, front');
  await app.fillField('What you see', 'The same lobed scrolls, with a shell above the title.');
  await app.pressButton('Link a citation');
  await app.pressButton(/^The Mapping of the World/);
  await app.captureAllWidths('attribution-form');
});

test('comparison form on a full disk', async ({ app }) => {
  await app.openScenario('storage-full');
  await openWorkspace(app, SAMPLE_TITLE);
  await app.pressButton('Edit comparison: Cartouche · Willem Blaeu');
  await app.pressControl('radio', 'Inconclusive');
  await app.pressButton('Save Comparison');
  await app.findText('Could not save — device storage full').waitFor();
  await app.captureScreen('attribution-storage-full');
});

test('style guide', async ({ app, page }) => {
  await app.openScenario();
  await openWorkspace(app, SAMPLE_TITLE);
  await app.pressButton('Style guide');
  await app.captureAllWidths('style-guide');
  await page.setViewportSize({ width: 390, height: 2000 });
  for (const tabName of ['Cartouches', 'Printing', 'Borders']) {
    await app.pressControl('tab', tabName);
    await app.captureScreen(`style-guide-${tabName.toLowerCase()}`);
  }
});

test('undated sheet with long names and 30 photos', async ({ app }) => {
  const photo = createPhoto({ role: 'comparison' });
  const photos = [photo, ...Array.from({ length: 29 }, () => createPhoto({ role: 'detail' }))];
  const candidateMaker =
    'The heirs of Johann Baptist Homann, after Jean-Baptiste Bourguignon d’Anville';
  const comparisons = [
    createComparison({ candidateMaker, photoId: photo.id }),
    ...Array.from({ length: 14 }, () => createComparison({ result: 'inconclusive' })),
  ];
  await app.openScenario();
  await app.storeRecords([createItemRecord({ title: 'Fragment' }, { photos, comparisons })]);
  await openWorkspace(app, 'Fragment');
  await app.captureScreen('attribution-long-content');
  await app.pressButton(/^Edit comparison: Cartouche · The heirs/);
  await app.captureScreen('attribution-photo-limit');
  await app.pressButton('Close');
  await app.pressButton('Style guide');
  await app.captureScreen('style-guide-undated');
});
