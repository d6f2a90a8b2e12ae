import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { openGrader } from '../graderActions';
import { SAMPLE_IMAGE_DIRECTORY, test } from '../previewApp';

const PORTOLAN_TITLE = 'Portolan chart of the Mediterranean Sea';

test('grade', async ({ app }) => {
  await app.openScenario();
  await openGrader(app, PORTOLAN_TITLE);
  await app.captureAllWidths('condition-grade');
  await app.pressButton(/^Suggested grade/);
  await app.captureScreen('condition-grade-guide');
  await app.pressButton('Close');
  await app.pressControl('checkbox', 'Stain');
  await app.pressButton('Explain these defects');
  await app.captureScreen('condition-grade-capped');
  await app.pressButton('Hide the explanations');
  await app.pressButton('Override');
  await app.pressControl('radio', 'Fair');
  await app.pressButton('Save as Fair');
  await app.captureAllWidths('condition-override');
  await app.fillField('Reason', 'badly cockled, with tape along the upper edge');
  await app.pressButton('Save as Fair');
  await app.findText('Your grade: Fair').waitFor();
  await app.captureScreen('condition-overridden');
  await app.pressControl('tab', 'History');
  await app.captureAllWidths('condition-history');
  await app.pressButton('Add a treatment');
  await app.fillField('Date', 'oct 2026');
  await app.fillField('Work done', 'Ta');
  await app.captureScreen('condition-treatment');
});

test('notes and photos', async ({ app, page }) => {
  await app.openScenario('camera-denied');
  await openGrader(app, PORTOLAN_TITLE);
  await app.pressControl('tab', 'Notes');
  await app.captureAllWidths('condition-notes');
  await app.pressControl('tab', 'Photos');
  await app.captureAllWidths('condition-photos');
  await app.findByRole('img', 'Front of the sheet').click({ position: { x: 120, y: 90 } });
  await app.findText('Cut from the sheet photo').waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Camera' }).click();
  await app.pressButton('Defect: Other');
  await app.captureScreen('condition-tag-list');
  await app.pressControl('radio', /^Minor foxing/);
  await app.fillField('Caption', 'Three spots off the coast, 2 cm');
  await app.captureAllWidths('condition-marker-camera-denied');
  await app.pressButton('Move the marker');
  await app.captureAllWidths('condition-marker-editor');
  await app.pressButton('Place Here');
  await app.pressButton('Save');
  await app.findByRole('button', 'Tick it').waitFor();
  await app.captureScreen('condition-tag-offer');
  await app.pressButton('Tick it');
  await app.captureScreen('condition-unsaved-grade');
  await app.pressButton(/^Marker 2/);
  await app.captureScreen('condition-photo-form');
});

test('ungraded sheet', async ({ app }) => {
  await app.openScenario('camera-denied');
  await app.storeRecords([createItemRecord({ title: 'Chart of the Baltic' })]);
  await openGrader(app, 'Chart of the Baltic');
  await app.captureScreen('condition-grade-empty');
  await app.pressControl('tab', 'History');
  await app.captureScreen('condition-history-empty');
  await app.pressControl('tab', 'Photos');
  await app.captureScreen('condition-photos-empty');
  await app.pickFiles('Library', [
    `${SAMPLE_IMAGE_DIRECTORY}/portolan-stain.jpg`,
    `${SAMPLE_IMAGE_DIRECTORY}/portolan-loss.jpg`,
  ]);
  await app.findText('2 of 30 photos').waitFor();
  await app.captureScreen('condition-photos-untagged');
  await app.pressButton('Camera');
  await app.captureScreen('condition-camera-denied');
  await app.findByRole('button', 'Add a tag').first().click();
  await app.pressButton('Defect: Choose');
  await app.pressControl('radio', /^Crease/);
  await app.pressButton('Save');
  await app.pressButton('Tick it');
  await app.pressControl('tab', 'Notes');
  await app.fillField('Watermark', 'Crossed arrows');
  await app.captureScreen('condition-notes-unsaved');
  await app.pressControl('tab', 'Grade');
  await app.pressButton('Save as Mint');
  await app.captureScreen('condition-mint-question');
});

test('photo limit', async ({ app }) => {
  const defectPhotos = Array.from({ length: 29 }, (_, index) =>
    createPhoto({
      role: 'defect',
      defectTag: 'foldReinforcement',
      location: { side: 'front', x: (index % 6) / 5, y: Math.floor(index / 6) / 4 },
    }),
  );
  await app.openScenario();
  await app.storeRecords([
    createItemRecord(
      { title: 'Chart of the Baltic' },
      { photos: [createPhoto(), ...defectPhotos] },
    ),
  ]);
  await openGrader(app, 'Chart of the Baltic');
  await app.captureScreen('condition-grade-photo-count');
  await app.pressControl('tab', 'Photos');
  await app.captureScreen('condition-photo-limit');
});

test('full disk', async ({ app }) => {
  await app.openScenario('storage-full');
  await openGrader(app, PORTOLAN_TITLE);
  await app.pressControl('checkbox', 'Loss in the image');
  await app.pressButton('Save as Very Good');
  await app.findText('Could not save — device storage full').waitFor();
  await app.captureScreen('condition-storage-full');
});

test('detail section and editor step', async ({ app }) => {
  await app.openScenario();
  await app.openItem(PORTOLAN_TITLE);
  await app.pressButton('Condition');
  await app.findByRole('button', 'Condition').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('condition-detail');
  await app.pressButton('Edit');
  await app.pressControl('tab', 'Condition');
  await app.pressControl('checkbox', 'Marginal tear');
  await app.captureAllWidths('condition-step');
  await app.findByRole('textbox', 'Paper notes').scrollIntoViewIfNeeded();
  await app.captureScreen('condition-step-grade');
  await app.findByRole('button', 'Camera').scrollIntoViewIfNeeded();
  await app.captureScreen('condition-step-photos');
});
