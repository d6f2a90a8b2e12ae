/** The app's photo directory. A write rejects with StorageFullError and then leaves no file. */
export interface PhotoStorage {
  /** The result is valid for this launch only: the iOS container path changes on update. */
  getUri(fileName: string): string;
  /** Verifies that the JPEG at `temporaryUri` is complete, then moves it into the directory. */
  storeTemporaryJpeg(temporaryUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns milliseconds since the epoch, or null when the time is not available. */
  getModificationTime(fileName: string): number | null;
}
