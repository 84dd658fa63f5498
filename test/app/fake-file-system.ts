import { randomUUID } from 'node:crypto';

const DEFAULT_DOWNLOAD_BYTES = 100_000;

/** Contents by URI, shared by all phones. A file has a `byteCount`; an image also has a size. */
const files = new Map();

beforeEach(() => files.clear());

function listUris(directoryUri) {
  return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
}

function moveFile(sourceUri, targetUri) {
  files.set(targetUri, readFile(sourceUri));
  files.delete(sourceUri);
}

function deleteFiles(directoryUri) {
  for (const uri of listUris(directoryUri)) files.delete(uri);
}

export function readFile(uri) {
  if (!files.has(uri)) throw new Error(`No file exists at uri=${uri}.`);
  return files.get(uri);
}

export function writeCacheFile(content) {
  const uri = `file:///cache/${randomUUID()}`;
  files.set(uri, content);
  return uri;
}

export function purgeCache() {
  deleteFiles('file:///cache/');
}

function toStoredFile(uri) {
  return { name: uri.split('/').at(-1), uri, byteCount: readFile(uri).byteCount };
}

/** One phone's documents directory. Each download has `downloadBytes` bytes. */
export function createFakeDocuments(network) {
  let rootUri = `file:///${randomUUID()}/`;

  function openDirectory(directoryName) {
    const directoryUri = `${rootUri}${directoryName}/`;
    return {
      listFiles: async () => listUris(directoryUri).map(toStoredFile),
      deleteFile: async (name) => void files.delete(directoryUri + name),
      deleteDirectory: async () => deleteFiles(directoryUri),
      async importFile(name, sourceUri) {
        moveFile(sourceUri, directoryUri + name);
        return toStoredFile(directoryUri + name);
      },
      async downloadFile(name, source) {
        const fetchFile = async () => ({ byteCount: documents.downloadBytes });
        files.set(
          directoryUri + name,
          await network.sendRequest('downloadFile', fetchFile, [source]),
        );
        return toStoredFile(directoryUri + name);
      },
    };
  }

  const documents = {
    downloadBytes: DEFAULT_DOWNLOAD_BYTES,
    openDirectory,
    listFileNames: () => listUris(rootUri).map((uri) => toStoredFile(uri).name),
    deleteAllFiles: () => deleteFiles(rootUri),

    /** iOS does this when the app is updated. */
    changePath() {
      const newRootUri = `file:///${randomUUID()}/`;
      for (const uri of listUris(rootUri)) moveFile(uri, uri.replace(rootUri, newRootUri));
      rootUri = newRootUri;
    },
  };
  return documents;
}
