import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileDirectory, StoredFile } from '@/device/services';

import { mergeChanges, type Records } from './collection';

/** An observable `FileDirectory`. Its index is read from the file system, never from storage. */
export interface FileStore extends Omit<FileDirectory, 'listFiles'> {
  store: StoreApi<Records<StoredFile>>;
  getFile(name: string): StoredFile | undefined;
  deleteFilesExcept(retainedNames: Set<string>): Promise<void>;
}

export async function openFileStore(directory: FileDirectory): Promise<FileStore> {
  const files = await directory.listFiles();
  const store = createStore<Records<StoredFile>>(
    () => new Map(files.map((file) => [file.name, file])),
  );

  function updateIndex(name: string, file: StoredFile | undefined): void {
    store.setState((index) => mergeChanges(index, [[name, file]]), true);
  }

  function indexFile(file: StoredFile): StoredFile {
    updateIndex(file.name, file);
    return file;
  }

  async function deleteFile(name: string): Promise<void> {
    updateIndex(name, undefined);
    await directory.deleteFile(name);
  }

  return {
    store,
    getFile: (name) => store.getState().get(name),
    downloadFile: (name, source, signal) =>
      directory.downloadFile(name, source, signal).then(indexFile),
    importFile: (name, sourceUri) => directory.importFile(name, sourceUri).then(indexFile),
    deleteFile,
    deleteDirectory: () => directory.deleteDirectory(),
    async deleteFilesExcept(retainedNames) {
      const unusedNames = [...store.getState().keys()].filter((name) => !retainedNames.has(name));
      await Promise.all(unusedNames.map(deleteFile));
    },
  };
}
