import { readFile } from 'node:fs/promises';

import type { PreviewApp } from './previewApp';

const REPORT_TIMEOUT_MS = 300_000;

/** Creates the report whose options are on screen, and opens its HTML in a new page. */
export async function createReportPage(app: PreviewApp) {
  await app.pressButton('Create PDF');
  await app.findText('Your PDF is ready').waitFor({ timeout: REPORT_TIMEOUT_MS });
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share');
  const html = await readFile(await (await download).path(), 'utf8');

  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(html);
  await app.page.bringToFront();
  return reportPage;
}
