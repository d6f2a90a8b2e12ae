import type { OpenedDatabase } from '@/repositories/repositories';

import type { FileExchange } from './files/fileExchange';
import type { ImageEncoder } from './photos/imageEncoder';
import type { PhotoPicker } from './photos/photoPicker';
import type { PhotoStorage } from './photos/photoStorage';
import type { ReportPrinter } from './printing/reportPrinter';
import type { ReminderScheduler } from './reminders/reminderScheduler';
import type { TimePickerComponent } from './reminders/timePicker';

export type HapticEvent = 'selection' | 'success';

export interface DeviceAdapters {
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  photoStorage: PhotoStorage;
  reminderScheduler: ReminderScheduler;
  fileExchange: FileExchange;
  reportPrinter: ReportPrinter;
  TimePicker: TimePickerComponent;
  openSystemSettings(): void;
  playHaptic(event: HapticEvent): void;
  getCurrentTime(): Date;
  generateId(): string;
}

/** Everything that touches the device. Each entry point passes its own to `App`. */
export interface AppDependencies extends DeviceAdapters {
  openDatabase(): Promise<OpenedDatabase>;
}
