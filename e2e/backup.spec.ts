import { expect, type Page } from '@playwright/test';

import { backUpSamples, openFromSettings } from './backupActions';
import { test } from './previewApp';

/** Returns the records, with the SHA-256 of each photo file in place of its name. */
function readRecordsWithDigests(page: Page) {
  return page.evaluate(async () => {
    const { repositories, photoStorage } = window.preview;
    const { records } = await repositories.collection.readCollection();
    for (const photo of records.flatMap((record) => record.photos)) {
      for (const field of ['fileName', 'thumbnailName'] as const) {
        const bytes = new Uint8Array(await photoStorage.readFile(photo[field]));
        photo[field] = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
      }
    }
    return records;
  });
}

test('moves the sample collection to an empty install', async ({ app, page }) => {
  const backup = await backUpSamples(app);
  const expectedRecords = await readRecordsWithDigests(page);

  await app.openScenario('empty');
  await app.pressButton('Restore a backup');
  await app.pickFiles('Choose a backup', backup);
  await app.pressButton(`Restore ${expectedRecords.length} items`);
  await app.pressButton('Open your vault');
  await app.restartApp();

  expect(await readRecordsWithDigests(page)).toEqual(expectedRecords);
});

test('keeps the collection when storage fills during a restore', async ({ app }) => {
  const backup = await backUpSamples(app);
  await app.openScenario('storage-full');
  const expectedCollection = await app.readCollection();
  const expectedFileNames = await app.listPhotoFiles();

  await openFromSettings(app, 'Restore a backup');
  await app.pickFiles('Choose a backup', backup);
  await app.pressButton(/^Restore \d+ items/);
  await app.pressButton('Replace');

  await expect(app.findText(/device storage full/)).toBeVisible();
  expect(await app.readCollection()).toEqual(expectedCollection);
  expect(await app.listPhotoFiles()).toEqual(expectedFileNames);
});
