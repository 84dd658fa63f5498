import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FileDirectory, StoredFile } from '@/device/services';

function toStoredFile(name: string, blob: Blob): StoredFile {
  return { name, uri: URL.createObjectURL(blob), byteCount: blob.size };
}

export function openIndexedDbDirectory(directoryName: string): FileDirectory {
  const store = createStore(directoryName, 'files');

  async function fetchAndStore(name: string, uri: string, init?: RequestInit): Promise<StoredFile> {
    const response = await fetch(uri, init);
    if (!response.ok) throw new Error(`GET ${uri} failed with status ${response.status}.`);
    const blob = await response.blob();
    await set(name, blob, store);
    return toStoredFile(name, blob);
  }

  return {
    async listFiles() {
      const storedEntries = await entries<string, Blob>(store);
      return storedEntries.map(([name, blob]) => toStoredFile(name, blob));
    },
    downloadFile: (name, { uri, headers }, signal) => fetchAndStore(name, uri, { headers, signal }),
    importFile: (name, sourceUri) => fetchAndStore(name, sourceUri),
    deleteFile: (name) => del(name, store),
    deleteDirectory: () => clear(store),
  };
}
