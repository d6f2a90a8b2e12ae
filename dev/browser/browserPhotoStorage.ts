import type { PhotoStorage } from '@/platform/photos/photoStorage';
import { createStore, del, entries, set } from 'idb-keyval';

import { fetchBytes } from './fetchBytes';

interface BrowserPhotoStorage extends PhotoStorage {
  /** Must finish before `getUri`, which is synchronous. */
  loadFiles(): Promise<void>;
}

/** Keeps the photo directory in IndexedDB, because expo-file-system has no browser build. */
export function createBrowserPhotoStorage(storageName: string): BrowserPhotoStorage {
  const store = createStore(`${storageName}-photos`, 'files');
  let files = new Map<string, File>();
  const urls = new Map<string, string>();

  function getUri(fileName: string): string {
    const file = files.get(fileName);
    if (file && !urls.has(fileName)) urls.set(fileName, URL.createObjectURL(file));
    return urls.get(fileName) ?? `/missing-photos/${fileName}`;
  }

  async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    const file = new File([new Uint8Array(bytes)], fileName, { type: 'image/jpeg' });
    await set(fileName, file, store);
    files.set(fileName, file);
  }

  return {
    getUri,
    writeFile,
    async loadFiles() {
      files = new Map(await entries<string, File>(store));
    },
    storeTemporaryJpeg: async (temporaryUri, fileName) =>
      writeFile(fileName, await fetchBytes(temporaryUri)),
    async readFile(fileName) {
      const file = files.get(fileName);
      if (!file) throw new Error(`fileName ${fileName} does not exist`);
      return new Uint8Array(await file.arrayBuffer());
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      files.delete(fileName);
    },
    listFileNames: async () => [...files.keys()],
    getModificationTime: (fileName) => files.get(fileName)?.lastModified ?? null,
  };
}
