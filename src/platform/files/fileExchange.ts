/** A file that the user picked, copied to the cache directory. */
export interface PickedFile {
  name: string;
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Does nothing when the copy is already deleted. */
  deleteCopy(): void;
}

/** A finished file in the cache directory, ready to leave the app. */
export interface ExportFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export interface ExportFileWriter {
  /** Rejects with StorageFullError. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  finishFile(): Promise<ExportFile>;
  /** Closes and deletes the partial file. */
  discardFile(): Promise<void>;
}

/** Moves files in and out of the app through the system's document picker and share sheet. */
export interface FileExchange {
  /** Returns null when the user cancels. A pick deletes the copy of the previous one. */
  pickFile(): Promise<PickedFile | null>;
  /** Starts a new export file and deletes the previous ones. */
  createExportFile(name: string, mimeType: string): Promise<ExportFileWriter>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile(file: ExportFile): Promise<void>;
  /** Lets the user keep `file` in the phone's files. Returns false when they cancel. */
  saveFile(file: ExportFile): Promise<boolean>;
}
