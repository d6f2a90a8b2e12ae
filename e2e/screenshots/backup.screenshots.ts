import type { Page } from '@playwright/test';

import { createItemRecord } from '@test/fixtures/records';

import { backUpSamples, openFromSettings, saveBackup } from '../backupActions';
import { test } from '../previewApp';

/** Leaves every call of `method` after the first 20 pending, which holds the progress screen. */
function stallPhotoStorage(page: Page, method: 'readFile' | 'writeFile') {
  return page.evaluate((methodName) => {
    let callCount = 0;
    Object.assign(window.preview.photoStorage, {
      [methodName]: async () => (++callCount > 20 ? new Promise(() => {}) : new Uint8Array()),
    });
  }, method);
}

test('backup', async ({ app }) => {
  await app.openScenario();
  await openFromSettings(app, 'Back up everything');
  await app.captureAllWidths('backup-start');
  await app.pressButton('Make a backup');
  await app.findByRole('button', 'Save to Files').waitFor();
  await app.captureAllWidths('backup-ready');
  await app.pressButton('Back');
  await app.captureScreen('backup-leave');
  await app.pressButton('Stay');
  await saveBackup(app);
  await app.captureScreen('backup-saved');
});

test('backup in progress', async ({ app, page }) => {
  await app.openScenario();
  await stallPhotoStorage(page, 'readFile');
  await openFromSettings(app, 'Back up everything');
  await app.pressButton('Make a backup');
  await app.captureScreen('backup-progress');
});

test('backup with a missing photo', async ({ app, page }) => {
  await app.openScenario();
  await openFromSettings(app, 'Back up everything');
  const [fileName = ''] = await app.listPhotoFiles();
  await page.evaluate((name) => window.preview.photoStorage.deleteFile(name), fileName);
  await app.pressButton('Make a backup');
  await app.findByRole('button', 'Save to Files').waitFor();
  await app.captureScreen('backup-missing-photo');
});

test('restore over a collection', async ({ app }) => {
  const backup = await backUpSamples(app);
  await app.storeRecords([createItemRecord(), createItemRecord()]);
  await openFromSettings(app, 'Restore a backup');
  await app.captureAllWidths('restore-start');
  await app.pickFiles('Choose a backup', { ...backup, buffer: backup.buffer.subarray(0, 5000) });
  await app.findText('Nothing was restored').waitFor();
  await app.captureScreen('restore-rejected');
  await app.pickFiles('Choose another file', backup);
  await app.findText('In This Backup').waitFor();
  await app.captureAllWidths('restore-preview');
  await app.pressButton(/^Restore \d+ items/);
  await app.captureScreen('restore-confirm');
  await app.pressButton('Replace');
  await app.findByRole('button', 'Open your vault').waitFor();
  await app.captureAllWidths('restore-done');
});

test('restore on an empty install', async ({ app, page }) => {
  const backup = await backUpSamples(app);
  await app.openScenario('empty');
  await app.pressButton('Restore a backup');
  await app.pickFiles('Choose a backup', backup);
  await app.findText('In This Backup').waitFor();
  await app.captureScreen('restore-preview-empty');
  await stallPhotoStorage(page, 'writeFile');
  await app.pressButton(/^Restore \d+ items/);
  await app.findText('Restoring your vault').waitFor();
  await app.pressButton('Back');
  await app.captureScreen('restore-progress');
});

test('full storage', async ({ app }) => {
  const backup = await backUpSamples(app);
  await app.openScenario('storage-full');
  await openFromSettings(app, 'Back up everything');
  await app.pressButton('Make a backup');
  await app.findText(/device storage full/).waitFor();
  await app.captureScreen('backup-storage-full');
  await app.pressButton('Back');
  await app.pressButton('Restore a backup');
  await app.pickFiles('Choose a backup', backup);
  await app.pressButton(/^Restore \d+ items/);
  await app.pressButton('Replace');
  await app.findText(/device storage full/).waitFor();
  await app.captureScreen('restore-storage-full');
});

test('interrupted restore', async ({ app, page }) => {
  const backup = await backUpSamples(app);
  await app.restartApp();
  await openFromSettings(app, 'Restore a backup');
  await app.pickFiles('Choose a backup', backup);
  await page.evaluate(() => {
    window.preview.repositories.collection.replaceCollection = () => new Promise(() => {});
  });
  await app.pressButton(/^Restore \d+ items/);
  await app.pressButton('Replace');
  await app.findText(/^9\d% done/).waitFor();
  await app.restartApp();
  await app.findText('A restore was interrupted').waitFor();
  await app.captureScreen('restore-interrupted');
});
