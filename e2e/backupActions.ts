import { readFile } from 'node:fs/promises';

import type { PreviewApp } from './previewApp';

interface BackupFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function openFromSettings(app: PreviewApp, rowTitle: string) {
  await app.pressButton('Settings');
  await app.pressButton(rowTitle);
}

/** Saves the finished backup, which the preview does as a download. */
export async function saveBackup(app: PreviewApp): Promise<BackupFile> {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Save to Files');
  const download = await downloadEvent;
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };
}

export async function backUpSamples(app: PreviewApp) {
  await app.openScenario('samples');
  await openFromSettings(app, 'Back up everything');
  await app.pressButton('Make a backup');
  return saveBackup(app);
}
