import { randomUUID } from 'node:crypto';

import { getFileNames } from '@/domain/photos/photoFiles';
import type { Citation, ItemRecord, Settings } from '@/domain/records/types';
import type { ServiceContext } from '@/services/serviceContext';

import { FakeDatabase } from './fakeDatabase';
import { FakeFileExchange } from './fakeFileExchange';
import { FakeImageEncoder } from './fakeImageEncoder';
import { FakePhotoPicker } from './fakePhotoPicker';
import { FakePhotoStorage } from './fakePhotoStorage';
import { FakeReminderScheduler } from './fakeReminderScheduler';
import { FakeReportPrinter } from './fakeReportPrinter';
import { createFakeRepositories } from './fakeRepositories';

export interface InitialData {
  records?: ItemRecord[];
  citations?: Citation[];
  settings?: Partial<Settings>;
}

/** A phone made of fakes. Pass it to a service as its context, or to `renderApp`. */
export class FakeDevice implements ServiceContext {
  currentTime = new Date('2026-11-04T12:00:00.000Z');
  openSystemSettingsCount = 0;

  /** Each reading advances the clock by 1 ms, so that events have an order. */
  getCurrentTime = () => {
    this.currentTime = new Date(this.currentTime.getTime() + 1);
    return this.currentTime;
  };
  generateId = (): string => randomUUID();
  openSystemSettings = () => {
    this.openSystemSettingsCount++;
  };
  playHaptic = () => {};
  /** `renderApp` replaces this with FakeTimePicker, which needs React Native. */
  TimePicker = () => null;

  database = new FakeDatabase();
  /** Assign the SQLite repositories to run a test on real SQLite. */
  repositories = createFakeRepositories(this.database);
  photoPicker = new FakePhotoPicker();
  imageEncoder = new FakeImageEncoder();
  photoStorage = new FakePhotoStorage(this.getCurrentTime);
  reminderScheduler = new FakeReminderScheduler();
  fileExchange = new FakeFileExchange();
  reportPrinter = new FakeReportPrinter();

  /** Stores the data, and a file with distinct bytes for each photo of `records`. */
  async storeData({ records = [], citations = [], settings = {} }: InitialData) {
    for (const citation of citations) await this.repositories.citations.putCitation(citation);
    for (const fileName of getFileNames(records.flatMap((record) => record.photos))) {
      await this.photoStorage.writeFile(fileName, new TextEncoder().encode(fileName));
    }
    await this.repositories.items.insertRecords(records);
    await this.repositories.settings.updateSettings(settings);
  }
}

export async function createFakeDevice(initialData: InitialData = {}) {
  const device = new FakeDevice();
  await device.storeData(initialData);
  return device;
}
