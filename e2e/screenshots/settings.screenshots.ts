import { test, type PreviewApp } from '../previewApp';

async function turnRemindersOn(app: PreviewApp) {
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Data-gap reminders');
}

test('settings', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.openScenario();
  await page.evaluate(() => {
    const lastBackupAt = new Date(Date.now() - 12 * 24 * 60 * 60 * 1000).toISOString();
    return window.preview.repositories.settings.updateSettings({ lastBackupAt });
  });
  await app.restartApp();
  await turnRemindersOn(app);
  await app.findText(/^Next:/).waitFor();
  await app.captureAllWidths('settings');
  await app.findByRole('button', 'About Platemark').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-units');
  await app.pressButton(/^Default currency/);
  await app.captureScreen('settings-currency');
  await app.pressButton('Close');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.findByRole('button', 'About Platemark').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-units.narrow');
});

test('reminders off under reduce-motion', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Settings');
  await app.captureScreen('settings-reduce-motion');
});

test('no incomplete item', async ({ app }) => {
  await app.openScenario('empty');
  await turnRemindersOn(app);
  await app.findText(/^No reminder/).waitFor();
  await app.captureScreen('settings-nothing-missing');
});

test('permission refused', async ({ app }) => {
  await app.openScenario('notifications-denied');
  await turnRemindersOn(app);
  await app.findText('Notifications are off').waitFor();
  await app.captureAllWidths('settings-permission-refused');
});

test('reminders restored without the permission', async ({ app, page }) => {
  await app.openScenario();
  await page.evaluate(() =>
    window.preview.repositories.settings.updateSettings({ remindersOn: true }),
  );
  await app.restartApp();
  await page.evaluate(() => (window.previewNotifications.permission = 'requestable'));
  await app.pressButton('Settings');
  await app.findText(/^No reminder/).waitFor();
  await app.captureScreen('settings-permission-requestable');
});

test('scheduling failure', async ({ app, page }) => {
  await app.openScenario();
  await page.evaluate(() => (window.previewNotifications.isSchedulingFailing = true));
  await turnRemindersOn(app);
  await app.findByRole('button', 'Try again').waitFor();
  await app.captureScreen('settings-scheduling-failure');
});

test('about', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Settings');
  await app.pressButton('About Platemark');
  await app.captureAllWidths('about');
  await app.findByRole('button', 'Mate SC').scrollIntoViewIfNeeded();
  await app.captureScreen('about-grading');
  await app.pressButton('Mate SC');
  await app.captureScreen('about-license');
});
