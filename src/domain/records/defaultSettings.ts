import type { Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  remindersOn: false,
  reminderDay: 0,
  reminderTime: '10:00',
  ambientMotion: true,
  lengthUnit: 'cm',
  defaultCurrency: 'USD',
  dashboardLayout: 'list',
  dashboardSort: 'recent',
  lastBackupAt: null,
};
