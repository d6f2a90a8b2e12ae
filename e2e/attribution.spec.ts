import { expect, type Locator } from '@playwright/test';

import { openWorkspace, SAMPLE_TITLE } from './attributionActions';
import { test } from './previewApp';

function getRenderedWidth(image: Locator) {
  return image.evaluate((element) => element.getBoundingClientRect().width);
}

test('a copied reference photo still loads after its source sheet is deleted', async ({ app }) => {
  await app.openScenario();
  await openWorkspace(app, 'Polus Arcticus');
  await app.pressButton('Add a comparison');
  await app.fillField('What you see', 'Lobed scrolls');
  await app.pressButton('Add reference photo');
  await app.pressButton(/^Africae nova descriptio/);
  await app.pressButton('Copy photo 1, front');
  await app.pressButton('Save Comparison');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.openItem('Africae nova descriptio');
  await app.pressButton('Delete this sheet');
  await app.pressButton('Delete');
  await app.findByRole('heading', 'Platemark').waitFor();
  await app.restartApp();

  await openWorkspace(app, 'Polus Arcticus');
  await app.pressButton(/^Compare photos/);
  const image = app.findByRole('img', 'Reference photo').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test('the compare view zooms one photo without the other', async ({ app }) => {
  await app.openScenario();
  await openWorkspace(app, SAMPLE_TITLE);
  await app.pressButton('Compare photos: Cartouche · Willem Blaeu');
  const ownImage = app.findByRole('img', 'This sheet photo').last();
  const referenceImage = app.findByRole('img', 'Reference photo').last();
  await ownImage.waitFor();
  const initialWidth = await getRenderedWidth(ownImage);

  // The image ignores pointer events, which its zoom container receives.
  await referenceImage.dblclick({ force: true });

  await expect.poll(() => getRenderedWidth(referenceImage)).toBeGreaterThan(2 * initialWidth);
  expect(await getRenderedWidth(ownImage)).toBe(initialWidth);
});
