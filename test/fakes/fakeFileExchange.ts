import type { ExportFile, FileExchange } from '@/platform/files/fileExchange';

export class FakeFileExchange implements FileExchange {
  /** What the user picks. Null means that they cancel. */
  fileToPick: { name: string; bytes: Uint8Array } | null = null;
  /** While set, every append rejects with this error. */
  writeError: Error | null = null;
  isSaveCancelled = false;
  openCopyCount = 0;
  readonly bytesByUri = new Map<string, Uint8Array>();
  readonly sharedFiles: ExportFile[] = [];
  readonly savedFiles: ExportFile[] = [];

  async pickFile() {
    if (!this.fileToPick) return null;
    const { name, bytes } = this.fileToPick;
    this.openCopyCount++;
    return {
      name,
      size: bytes.length,
      readBytes: async (offset: number, length: number) => bytes.slice(offset, offset + length),
      deleteCopy: () => {
        this.openCopyCount--;
      },
    };
  }

  async createExportFile(name: string, mimeType: string) {
    const uri = `file:///cache/exports/${name}`;
    const chunks: Uint8Array[] = [];
    this.bytesByUri.set(uri, new Uint8Array());
    return {
      appendBytes: async (bytes: Uint8Array) => {
        if (this.writeError) throw this.writeError;
        chunks.push(bytes);
      },
      finishFile: async () => {
        const bytes = new Uint8Array(Buffer.concat(chunks));
        this.bytesByUri.set(uri, bytes);
        return { uri, name, mimeType, size: bytes.length };
      },
      discardFile: async () => {
        this.bytesByUri.delete(uri);
      },
    };
  }

  async shareFile(file: ExportFile) {
    this.sharedFiles.push(file);
  }

  async saveFile(file: ExportFile) {
    if (!this.isSaveCancelled) this.savedFiles.push(file);
    return !this.isSaveCancelled;
  }
}
