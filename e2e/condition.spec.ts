import { expect, type Locator, type Page } from '@playwright/test';

import { openGrader } from './graderActions';
import { test, type PreviewApp } from './previewApp';

const TITLE = 'Chart of the Baltic';
/** The center of the black square on the test image, as fractions of its width and height. */
const SPOT = { x: 0.2, y: 0.3 };
const MAX_BLACK_LEVEL = 30;

/** Returns a white JPEG of 6000 by 4000 px with a small black square at SPOT. */
async function createSheetImage(page: Page) {
  const dataUrl = await page.evaluate(({ x, y }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 6000, height: 4000 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'black';
    context.fillRect(x * canvas.width - 60, y * canvas.height - 60, 120, 120);
    return canvas.toDataURL('image/jpeg');
  }, SPOT);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'sheet.jpg', mimeType: 'image/jpeg', buffer };
}

/** Decodes the stored photo of `role`. Returns its size and the red level of the pixel at `point`. */
async function inspectPhoto(app: PreviewApp, role: string, point = { x: 0.5, y: 0.5 }) {
  const { records } = await app.readCollection();
  const { fileName } = records[0].photos.find((photo) => photo.role === role)!;
  return app.page.evaluate(
    async ({ name, x, y }) => {
      const bytes = await window.preview.photoStorage.readFile(name);
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      return { width, height, level: context.getImageData(x * width, y * height, 1, 1).data[0] };
    },
    { name: fileName, ...point },
  );
}

async function getPixelPosition(element: Locator, { x, y }: typeof SPOT) {
  const { width, height } = (await element.boundingBox())!;
  return { x: x * width, y: y * height };
}

/** Returns the rendered center of marker 1, as fractions of the rendered sheet photo. */
async function measureMarker(app: PreviewApp) {
  const sheet = (await app.findByRole('img', 'Front of the sheet').boundingBox())!;
  const marker = (await app.findByRole('button', /^Marker 1/).boundingBox())!;
  return {
    x: (marker.x + marker.width / 2 - sheet.x) / sheet.width,
    y: (marker.y + marker.height / 2 - sheet.y) / sheet.height,
  };
}

test.beforeEach(async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressButton('Add a sheet');
  await app.fillField('Title', TITLE);
  await app.pressButton('Save');
  await app.pressButton('Add missing grade');
  await app.pressControl('tab', 'Photos');
  await app.pressButton('Photograph the front');
  await app.pickFiles('Library', await createSheetImage(page));
  await app.findByRole('img', 'Front of the sheet').waitFor();
});

test('stores a 6000 px image at 2048 px', async ({ app }) => {
  expect(await inspectPhoto(app, 'front')).toMatchObject({ width: 2048, height: 1365 });
});

test('keeps a marker on its spot after rotation, reload and resize', async ({ app, page }) => {
  const sheet = app.findByRole('img', 'Front of the sheet');
  await sheet.click({ position: await getPixelPosition(sheet, SPOT) });
  await app.pressButton('Save');

  await app.pressButton('View front photo');
  await app.pressButton('Rotate');
  await expect
    .poll(async () => (await app.readCollection()).records[0].photos[0].height)
    .toBe(2048);
  await app.restartApp();
  await page.setViewportSize({ width: 320, height: 640 });
  await openGrader(app, TITLE);
  await app.pressControl('tab', 'Photos');

  const { level } = await inspectPhoto(app, 'front', await measureMarker(app));
  expect(level).toBeLessThan(MAX_BLACK_LEVEL);
});

test('centers the crop on the spot that the marker is dragged to', async ({ app }) => {
  await app.pressButton('Add a marker');
  await app.findText('Cut from the sheet photo').waitFor();
  await app.pressButton('Move the marker');
  const canvas = app.findByRole('img', /^Marker position/);
  await canvas.waitFor();

  await canvas.dragTo(canvas, { targetPosition: await getPixelPosition(canvas, SPOT), steps: 5 });
  await app.pressButton('Place Here');
  await app.pressButton('Save');
  await app.findByRole('button', /^Marker 1/).waitFor();

  expect((await inspectPhoto(app, 'defect')).level).toBeLessThan(MAX_BLACK_LEVEL);
});
