import { StorageFullError } from '@/domain/errors';
import type { ExportFile, FileExchange } from '@/platform/files/fileExchange';
import { getDocumentAsync } from 'expo-document-picker';

import { getScenario } from './scenario';

export function createBrowserFileExchange(): FileExchange {
  return {
    async pickFile() {
      const result = await getDocumentAsync({ base64: false });
      const file = result.assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        size: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        deleteCopy: () => undefined,
      };
    },

    async createExportFile(name, mimeType) {
      const chunks: Blob[] = [];
      return {
        async appendBytes(bytes) {
          if (getScenario() === 'storage-full') throw new StorageFullError();
          chunks.push(new Blob([new Uint8Array(bytes)]));
        },
        async finishFile() {
          const blob = new Blob(chunks, { type: mimeType });
          return { uri: URL.createObjectURL(blob), name, mimeType, size: blob.size };
        },
        async discardFile() {
          chunks.length = 0;
        },
      };
    },

    shareFile: async (file) => downloadFile(file),

    async saveFile(file) {
      downloadFile(file);
      return true;
    },
  };
}

function downloadFile(file: ExportFile): void {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}
