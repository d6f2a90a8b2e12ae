import { expect, type Page } from '@playwright/test';

import { test } from './previewApp';

/** Compares two positions of the topmost screen's parchment. */
async function isParchmentDrifting(page: Page) {
  const parchment = page.getByTestId('parchment').last();
  const initialStyle = await parchment.getAttribute('style');
  await page.waitForTimeout(400);
  return (await parchment.getAttribute('style')) !== initialStyle;
}

test('a delivered reminder opens the Incomplete filter', async ({ app, page }) => {
  await app.openScenario();
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Data-gap reminders');
  await app.findText(/^Next:/).waitFor();

  await page.keyboard.press('Alt+R');
  // The notification banner is outside the root of the app.
  await page.getByRole('button', { name: /^\d+ items have missing details$/ }).click();

  await expect(app.findByRole('radio', /^Incomplete/)).toBeChecked();
});

test('the reminder schedule survives a restart', async ({ app, page }) => {
  await app.openScenario();
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Data-gap reminders');
  await app.pressControl('radio', 'Friday');
  await app.fillField('Reminder time', '18:30');
  await page.waitForFunction(() => window.previewNotifications.scheduledReminder?.hour === 18);

  await app.restartApp();
  await app.pressButton('Settings');

  await expect(app.findByRole('radio', 'Friday')).toBeChecked();
  await expect(app.findByRole('button', 'Time: 18:30')).toBeVisible();
});

test('the parchment starts to drift when reduce-motion ends after launch', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');
  expect(await isParchmentDrifting(page)).toBe(false);

  await page.emulateMedia({ reducedMotion: 'no-preference' });

  await expect.poll(() => isParchmentDrifting(page)).toBe(true);
});

test('the parchment covers the screen throughout its drift', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  await app.openScenario('empty');
  await expect.poll(() => isParchmentDrifting(page)).toBe(true);

  for (let sampleIndex = 0; sampleIndex < 16; sampleIndex++) {
    await page.clock.fastForward(2500);
    const minOverflow = await page.getByTestId('parchment').evaluate((element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return Math.min(-left, -top, right - innerWidth, bottom - innerHeight);
    });
    expect(minOverflow).toBeGreaterThan(0);
  }
});

test('About shows the version', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressButton('Settings');
  await app.pressButton('About Platemark');

  await expect(app.findText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});

test('the app requests only its own static files', async ({ app, context, page, baseURL }) => {
  const requestKinds = new Set<string>();
  context.on('request', (request) =>
    requestKinds.add(`${request.method()} ${new URL(request.url()).origin}`),
  );
  page.on('websocket', (socket) => requestKinds.add(`WebSocket ${socket.url()}`));

  await app.openScenario();
  await app.openItem('Maris Pacifici');
  await app.pressButton('Edit');
  await app.fillField('Title', 'Maris Pacifici, second state');
  await app.pressButton('Save');
  await app.pressButton('Back');
  for (const screenName of ['Overview', 'Citations Library']) {
    await app.pressButton(screenName);
    await app.pressButton('Back');
  }
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Data-gap reminders');
  for (const rowName of [
    'Back up everything',
    'Restore a backup',
    'Import a spreadsheet',
    'Export a spreadsheet',
    'About Platemark',
  ]) {
    await app.pressButton(rowName);
    await app.findByRole('heading', 'Settings').waitFor({ state: 'hidden' });
    await app.pressButton(/^(Back|Cancel)$/);
  }

  expect([...requestKinds]).toEqual([`GET ${baseURL}`]);
});

test('a 320 pt phone chooses the reminder day from a list', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openScenario('empty');
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Data-gap reminders');

  await app.pressButton(/^Reminder day/);
  await app.pressControl('radio', 'Friday');

  await expect(app.findByRole('button', 'Reminder day: Friday')).toBeVisible();
});
