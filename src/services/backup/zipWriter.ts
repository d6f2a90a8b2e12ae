import { Zip, ZipPassThrough } from 'fflate';

import type { ExportFileWriter } from '@/platform/files/fileExchange';

export interface ZipWriter {
  /** Writes an uncompressed entry and returns the CRC-32 of `bytes`. */
  writeEntry(name: string, bytes: Uint8Array): Promise<number>;
  writeCentralDirectory(): Promise<void>;
}

/** Streams a zip archive to `output`, holding the bytes of one entry at a time. */
export function createZipWriter(output: ExportFileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (zipError) throw zipError;
    for (const chunk of pendingChunks.splice(0)) await output.appendBytes(chunk);
  }

  return {
    async writeEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
      // fflate holds the checksum as a signed integer.
      return entry.crc >>> 0;
    },
    async writeCentralDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
