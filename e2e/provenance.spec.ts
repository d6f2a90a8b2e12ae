import { expect } from '@playwright/test';

import { test, type PreviewApp } from './previewApp';
import { dragEntry, openProvenance } from './provenanceActions';

const TITLE = 'Maris Pacifici';
const FIRST_SOURCE = 'Private library, Antwerp';
const SECOND_SOURCE = 'Auction, London, lot 214';
const THIRD_SOURCE = 'Map fair, Paris';

/** Returns the sources in the order in which they are drawn, which a drag changes by transform. */
function listDisplayedSources(app: PreviewApp) {
  return app.page
    .getByTestId('drag-handle')
    .evaluateAll((handles) =>
      handles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((handle) => handle.ariaLabel?.replace('Reorder ', '')),
    );
}

async function listStoredSources(app: PreviewApp) {
  const { records } = await app.readCollection();
  const record = records.find(({ item }) => item.title === TITLE);
  return record?.provenanceEntries.map((entry) => entry.source);
}

test('keeps the order of a drag after a reload', async ({ app, page }) => {
  const expectedSources = [THIRD_SOURCE, FIRST_SOURCE, SECOND_SOURCE];
  await app.openScenario();
  await openProvenance(app, TITLE);

  await dragEntry(app, THIRD_SOURCE, FIRST_SOURCE);
  await page.mouse.up();
  await expect.poll(() => listStoredSources(app)).toEqual(expectedSources);
  await app.restartApp();
  await openProvenance(app, TITLE);

  await expect.poll(() => listDisplayedSources(app)).toEqual(expectedSources);
});

test('restores the order and says why when a drag cannot be saved', async ({ app, page }) => {
  await app.openScenario('storage-full');
  await openProvenance(app, TITLE);

  await dragEntry(app, THIRD_SOURCE, FIRST_SOURCE);
  await page.mouse.up();

  await expect(app.findText('Could not save — device storage full')).toBeVisible();
  await expect
    .poll(() => listDisplayedSources(app))
    .toEqual([FIRST_SOURCE, SECOND_SOURCE, THIRD_SOURCE]);
});

test('ends the drag when the handle is tapped without moving', async ({ app }) => {
  await app.openScenario();
  await openProvenance(app, TITLE);

  await app.pressButton(`Reorder ${FIRST_SOURCE}`);
  await app.pressButton(new RegExp(`^${SECOND_SOURCE}`));

  await expect(app.findByRole('textbox', 'Source')).toHaveValue(SECOND_SOURCE);
});
