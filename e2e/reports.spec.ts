import { expect } from '@playwright/test';

import { FONT_FAMILIES } from '@/constants/theme';
import { createItemRecord } from '@test/fixtures/records';

import { test, type PreviewApp } from './previewApp';
import { createReportPage } from './reportActions';

async function createSheetReportPage(app: PreviewApp, title: string) {
  await app.openItem(title);
  await app.pressButton('Share report');
  return createReportPage(app);
}

test.beforeEach(({ app }) => app.openScenario());

test('opens the Dashboard on the items of a century', async ({ app }) => {
  await app.pressButton('Overview');

  await app.pressButton('16th century: 3 items');

  await expect(app.findText('3 of 12 items')).toBeVisible();
});

test('embeds the fonts of the app in a report', async ({ app }) => {
  const reportPage = await createSheetReportPage(app, 'Maris Pacifici');

  const loadedFamilies = await reportPage.evaluate(() =>
    [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family),
  );

  expect(loadedFamilies).toEqual(Object.values(FONT_FAMILIES));
});

test('shows markup in a title as text', async ({ app }) => {
  const title = 'Baltic </title></h1><b>chart</b> &amp; "coast"';
  await app.storeRecords([createItemRecord({ title })]);

  const reportPage = await createSheetReportPage(app, 'Baltic');

  await expect(reportPage.getByRole('heading')).toHaveText(title);
});

test('centers a marker on its stored position in the photo', async ({ app }) => {
  const reportPage = await createSheetReportPage(app, 'Portolan chart');

  const [photo, marker] = await reportPage
    .locator('.damage-map :is(img, .marker)')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));

  expect((marker.x + marker.width / 2 - photo.x) / photo.width).toBeCloseTo(0.93);
  expect((marker.y + marker.height / 2 - photo.y) / photo.height).toBeCloseTo(0.89);
});

test('inlines a decodable thumbnail for each photographed item', async ({ app }) => {
  const { records } = await app.readCollection();
  await app.pressButton('Overview');
  await app.pressButton('Share inventory');

  const reportPage = await createReportPage(app);

  const decodedCount = await reportPage.evaluate(
    () => [...document.images].filter((image) => image.naturalWidth > 0).length,
  );
  expect(decodedCount).toBe(records.filter((record) => record.photos.length > 0).length);
});
