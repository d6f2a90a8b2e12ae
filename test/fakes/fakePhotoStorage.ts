import type { PhotoStorage } from '@/platform/photos/photoStorage';

export class FakePhotoStorage implements PhotoStorage {
  readonly files = new Map<string, { bytes: Uint8Array; modificationTime: number }>();
  private readonly getCurrentTime: () => Date;
  private failure: { error: Error; remainingWriteCount: number } | null = null;

  constructor(getCurrentTime: () => Date) {
    this.getCurrentTime = getCurrentTime;
  }

  /** Lets `successfulWriteCount` writes through, then rejects one with `error`. */
  failNextWrite(error: Error, successfulWriteCount = 0) {
    this.failure = { error, remainingWriteCount: successfulWriteCount };
  }

  getUri(fileName: string) {
    return `file:///photos/${fileName}`;
  }

  storeTemporaryJpeg(temporaryUri: string, fileName: string) {
    return this.writeFile(fileName, new TextEncoder().encode(temporaryUri));
  }

  async writeFile(fileName: string, bytes: Uint8Array) {
    if (this.failure && this.failure.remainingWriteCount-- === 0) {
      const { error } = this.failure;
      this.failure = null;
      throw error;
    }
    this.files.set(fileName, { bytes, modificationTime: this.getCurrentTime().getTime() });
  }

  async readFile(fileName: string) {
    const file = this.files.get(fileName);
    if (!file) throw new Error(`fileName ${fileName} does not exist`);
    return file.bytes;
  }

  async deleteFile(fileName: string) {
    this.files.delete(fileName);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }

  getModificationTime(fileName: string) {
    return this.files.get(fileName)?.modificationTime ?? null;
  }
}
