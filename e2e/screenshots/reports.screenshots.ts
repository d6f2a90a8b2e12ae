import { createItemRecord } from '@test/fixtures/records';
import { REPORT_CITATION, REPORT_RECORD } from '@test/fixtures/reportRecord';

import { test, type PreviewApp } from '../previewApp';
import { createReportPage } from '../reportActions';

/** Writes screenshots/NAME.pdf from the HTML that a phone would print. */
async function captureReport(app: PreviewApp, name: string) {
  const reportPage = await createReportPage(app);
  await reportPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await reportPage.close();
}

/** Stores copies of the sample records, with their thumbnails, up to a total of `itemCount`. */
async function growCollection(app: PreviewApp, itemCount: number) {
  await app.page.evaluate(async (totalCount) => {
    const { repositories, photoStorage } = window.preview;
    const { records } = await repositories.collection.readCollection();
    const samples = records.filter((record) => record.photos.length > 0);
    // Reduced to the printed size once, so that the report does not resample each copy.
    const thumbnails = await Promise.all(
      samples.map(async ({ photos }) => {
        const bytes = await photoStorage.readFile(photos[0].thumbnailName);
        const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const scale = 160 / Math.max(image.width, image.height);
        const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
        canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
        const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
        return new Uint8Array(await blob.arrayBuffer());
      }),
    );
    const copies = [];
    for (let index = records.length; index < totalCount; index++) {
      const sample = samples[index % samples.length];
      const id = `M-${String(index + 1).padStart(3, '0')}`;
      const photo = {
        ...sample.photos[0],
        fileName: `${id}.jpg`,
        thumbnailName: `${id}.thumb.jpg`,
      };
      await photoStorage.writeFile(photo.thumbnailName, thumbnails[index % samples.length]);
      const item = { ...sample.item, id, inventoryNumber: id };
      copies.push({ ...sample, item, photos: [photo], comparisons: [] });
    }
    await repositories.items.insertRecords(copies);
  }, itemCount);
  await app.restartApp();
}

// The browser build of expo-image-manipulator resamples every photo in JavaScript.
test.slow();

test('overview', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Overview');
  await app.captureAllWidths('overview');
  await app.findByRole('heading', 'Most Frequent Makers').scrollIntoViewIfNeeded();
  await app.captureAllWidths('overview-totals');
  await app.findByRole('button', 'Make an inventory').scrollIntoViewIfNeeded();
  await app.captureScreen('overview-end');
  await app.pressButton('Make an inventory');
  await app.captureScreen('inventory-options');
  await captureReport(app, 'inventory-samples');
});

test('empty collection, then a title-only item', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressButton('Overview');
  await app.captureScreen('overview-empty');
  await app.storeRecords([createItemRecord({ title: 'Chart of the Baltic' })]);
  await app.pressButton('Overview');
  await app.captureScreen('overview-one-item');
  await app.pressButton('Back');
  await app.openItem('Chart of the Baltic');
  await app.pressButton('Share report');
  await captureReport(app, 'sheet-report-title-only');
});

test('sheet report', async ({ app }) => {
  await app.openScenario();
  await app.openItem('Maris Pacifici');
  await app.pressButton('Share report');
  await app.captureAllWidths('sheet-report-options');
  await captureReport(app, 'sheet-report');
  await app.captureScreen('sheet-report-ready');
  await app.restartApp();
  await app.openItem('Portolan chart');
  await app.pressButton('Share report');
  await captureReport(app, 'sheet-report-damage-map');
});

test('sheet report with 30 photos and every private field', async ({ app, page }) => {
  await app.openScenario();
  await app.storeRecords([REPORT_RECORD], [REPORT_CITATION]);
  await app.openItem(REPORT_RECORD.item.title);
  await app.pressButton('Share report');
  for (const privateSwitch of await page.getByRole('switch').all()) await privateSwitch.click();
  await captureReport(app, 'sheet-report-full');
  await app.captureScreen('sheet-report-ready-private');
});

test('sheet report on a full disk', async ({ app }) => {
  await app.openScenario('storage-full');
  await app.openItem('Islandia');
  await app.pressButton('Share report');
  await app.pressButton('Create PDF');
  await app.findByRole('button', 'Try again').waitFor();
  await app.captureScreen('sheet-report-failure');
});

test('inventory of 400 items', async ({ app }) => {
  await app.openScenario();
  await growCollection(app, 400);
  await app.pressButton('Overview');
  await app.pressButton('Share inventory');
  await app.pressControl('switch', 'Valuations');
  await app.pressControl('switch', 'Prices paid');
  const reportCapture = captureReport(app, 'inventory-400');
  await app.findText('Making your PDF').waitFor();
  await app.captureScreen('inventory-progress');
  await reportCapture;
});

test('inventory above the thumbnail limit', async ({ app }) => {
  await app.openScenario();
  await growCollection(app, 1001);
  await app.pressButton('Overview');
  await app.pressButton('Share inventory');
  await app.captureScreen('inventory-without-pictures');
});
