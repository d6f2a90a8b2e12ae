import { PermissionDeniedError } from '@/domain/errors';
import type { AppDependencies } from '@/platform/appDependencies';
import { openExpoSqlConnection } from '@/platform/openExpoSqlConnection';
import { createExpoImageEncoder } from '@/platform/photos/expoImageEncoder';
import { createExpoPhotoPicker } from '@/platform/photos/expoPhotoPicker';
import type { PhotoPicker } from '@/platform/photos/photoPicker';
import type { PhotoStorage } from '@/platform/photos/photoStorage';
import type { OpenedDatabase, Repositories } from '@/repositories/repositories';
import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import type { SqlConnection } from '@/repositories/sqlite/sqlConnection';

import { seedSamples } from '../seedSamples';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { createBrowserReminderScheduler } from './browserReminderScheduler';
import { createBrowserReportPrinter } from './browserReportPrinter';
import { BrowserTimePicker } from './BrowserTimePicker';
import { fetchBytes } from './fetchBytes';
import { getScenario } from './scenario';

declare global {
  interface Window {
    /** Lets the browser tests and the benchmark store and inspect data. */
    preview: { repositories: Repositories; photoStorage: PhotoStorage };
  }
}

/** The real repositories on real SQLite, with stand-ins for the adapters that a browser lacks. */
export function createBrowserDependencies(): AppDependencies {
  const scenario = getScenario();
  const storageName = scenario === 'empty' ? 'platemark-empty' : 'platemark-dev';
  const photoStorage = createBrowserPhotoStorage(storageName);
  let isStartupFailing = scenario === 'startup-failure';

  async function openDatabase(): Promise<OpenedDatabase> {
    if (isStartupFailing) {
      isStartupFailing = false;
      throw new Error('The startup-failure scenario rejects the first openDatabase call');
    }
    const [connection] = await Promise.all([
      openExpoSqlConnection(`${storageName}.db`),
      photoStorage.loadFiles(),
    ]);
    const database = await openSqliteDatabase(connection);
    if (database.isNewDatabase && scenario !== 'empty') {
      await seedSamples(database.repositories, photoStorage, (asset) => fetchBytes(asset.uri));
    }
    if (scenario === 'storage-full') rejectInserts(connection);
    window.preview = { repositories: database.repositories, photoStorage };
    return database;
  }

  return {
    openDatabase,
    photoPicker: createBrowserPhotoPicker(),
    imageEncoder: createExpoImageEncoder(),
    photoStorage,
    reminderScheduler: createBrowserReminderScheduler(),
    fileExchange: createBrowserFileExchange(),
    reportPrinter: createBrowserReportPrinter(),
    TimePicker: BrowserTimePicker,
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
    playHaptic: () => undefined,
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
  };
}

function createBrowserPhotoPicker(): PhotoPicker {
  const picker = createExpoPhotoPicker();
  return {
    ...picker,
    async pickImages(source, selectionLimit) {
      if (source === 'camera' && getScenario() === 'camera-denied')
        throw new PermissionDeniedError(source);
      return picker.pickImages(source, selectionLimit);
    },
    deleteTemporaryCopy: (image) => URL.revokeObjectURL(image.uri),
  };
}

/** Makes every INSERT fail with the message of SQLite for a full disk. */
function rejectInserts(connection: SqlConnection): void {
  const { runQuery } = connection;
  connection.runQuery = (sql, parameters) =>
    sql.startsWith('INSERT')
      ? Promise.reject(new Error('database or disk is full'))
      : runQuery(sql, parameters);
}
