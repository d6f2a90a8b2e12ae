import { expect } from '@playwright/test';

import { createItemRecord } from '@test/fixtures/records';

import { SAMPLE_IMAGE_DIRECTORY, test } from './previewApp';

test('a sheet is created, found after a reload, edited and deleted', async ({ app }) => {
  await test.step('create', async () => {
    await app.openScenario('empty');
    await app.pressButton('Add a sheet');
    await app.pressButton('Add front photo');
    await app.pickFiles('Library', `${SAMPLE_IMAGE_DIRECTORY}/world.jpg`);
    await app.fillField('Title', 'TYPVS ORBIS TERRARVM');
    await app.fillField('Year', '20 May 1570');
    await app.pressButton('Save');
    await expect(app.findByRole('heading', 'TYPVS ORBIS TERRARVM')).toBeVisible();
  });

  await test.step('reload and search', async () => {
    await app.restartApp();
    await app.page.getByRole('searchbox').fill('terrarum typus');
    await expect(app.findText('1 of 1 item')).toBeVisible();
    expect(await app.listPhotoFiles()).toHaveLength(2);
  });

  await test.step('edit', async () => {
    await app.pressButton(/^TYPVS ORBIS TERRARVM, 20 May 1570/);
    await app.pressButton('Add missing cartographer');
    await expect(app.findByRole('textbox', 'Cartographer')).toBeFocused();
    await app.fillField('Cartographer', 'Abraham Ortelius');
    await app.pressButton('Save');
    await expect(app.findText('20 May 1570 · Abraham Ortelius')).toBeVisible();
  });

  await test.step('delete', async () => {
    await app.pressButton('Delete this sheet');
    await app.pressButton('Delete');
    await expect(app.findText('0 items')).toBeVisible();
    expect(await app.listPhotoFiles()).toEqual([]);
  });
});

test('a refused Save moves the focus to the invalid field', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressButton('Add a sheet');
  await app.fillField('Title', 'Islandia');
  await app.fillField('Sheet width', 'folio');
  await app.pressButton('Next: Makers');

  await app.pressButton('Save');

  await expect(app.findByRole('textbox', 'Sheet width')).toBeFocused();
});

test('scrolling the Dashboard loads every page of items', async ({ app, page }) => {
  const createdAt = '2020-01-01T00:00:00.000Z';
  await app.openScenario();
  await app.storeRecords(
    Array.from({ length: 70 }, (_, index) =>
      createItemRecord({ title: `Sheet ${index + 1}`, createdAt }),
    ),
  );

  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.findText('Sheet 70')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
