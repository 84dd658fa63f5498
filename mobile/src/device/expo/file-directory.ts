import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, StoredFile } from '../services';

function toStoredFile(file: File): StoredFile {
  return { name: file.name, uri: file.uri, byteCount: file.size };
}

export function openDocumentDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true, intermediates: true });

  async function importFile(name: string, sourceUri: string): Promise<StoredFile> {
    const target = new File(directory, name);
    await new File(sourceUri).move(target, { overwrite: true });
    return toStoredFile(target);
  }

  return {
    importFile,
    async listFiles() {
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map(toStoredFile);
    },
    async downloadFile(name, { uri, headers }, signal) {
      // A failed download can leave a partial file, so it is written to the cache and then moved.
      const temporaryFile = new File(Paths.cache, `${directoryName}-${name}`);
      await File.downloadFileAsync(uri, temporaryFile, { headers, signal, idempotent: true });
      return importFile(name, temporaryFile.uri);
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    async deleteDirectory() {
      if (directory.exists) directory.delete();
    },
  };
}
