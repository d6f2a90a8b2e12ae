import { describeLastBackup } from './lastBackup';

const CURRENT_TIME = new Date(2026, 10, 4, 8, 0);

it('says when no backup was made', () => {
  expect(describeLastBackup(null, CURRENT_TIME)).toBe('No backup made yet');
});

it.each([
  ['today', new Date(2026, 10, 4, 0, 1)],
  ['yesterday', new Date(2026, 10, 3, 23, 59)],
  ['12 days ago', new Date(2026, 9, 23, 20, 0)],
])('counts local calendar days: %s', (expectedAge, backupTime) => {
  expect(describeLastBackup(backupTime.toISOString(), CURRENT_TIME)).toBe(
    `Last backup made ${expectedAge}`,
  );
});

it('treats a timestamp after the current time as today', () => {
  const lastBackupAt = new Date(2026, 10, 6).toISOString();

  expect(describeLastBackup(lastBackupAt, CURRENT_TIME)).toBe('Last backup made today');
});
