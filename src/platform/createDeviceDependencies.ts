import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';

import type { AppDependencies, HapticEvent } from './appDependencies';
import { createExpoFileExchange } from './files/expoFileExchange';
import { openExpoSqlConnection } from './openExpoSqlConnection';
import { createExpoImageEncoder } from './photos/expoImageEncoder';
import { createExpoPhotoPicker } from './photos/expoPhotoPicker';
import { createExpoPhotoStorage } from './photos/expoPhotoStorage';
import { createExpoReportPrinter } from './printing/expoReportPrinter';
import { createExpoReminderScheduler } from './reminders/expoReminderScheduler';
import { NativeTimePicker } from './reminders/NativeTimePicker';

/** `storageName` names the database file and the photo directory. */
export function createDeviceDependencies(storageName = 'platemark'): AppDependencies {
  return {
    openDatabase: async () => openSqliteDatabase(await openExpoSqlConnection(`${storageName}.db`)),
    photoPicker: createExpoPhotoPicker(),
    imageEncoder: createExpoImageEncoder(),
    photoStorage: createExpoPhotoStorage(`${storageName}-photos`),
    reminderScheduler: createExpoReminderScheduler(),
    fileExchange: createExpoFileExchange(),
    reportPrinter: createExpoReportPrinter(),
    TimePicker: NativeTimePicker,
    openSystemSettings: openSettings,
    playHaptic,
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}

function playHaptic(event: HapticEvent): void {
  if (event === 'success') notificationAsync(NotificationFeedbackType.Success);
  else selectionAsync();
}
