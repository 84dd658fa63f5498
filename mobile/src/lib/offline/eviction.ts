import type { LocalData } from './local-data';
import { getRetainedFiles, sumFileSizes } from './map-files';

export const MAX_RECENT_COUNT = 200;
export const MAX_RECENT_BYTES = 100 * 1024 * 1024;

function findRecentsOverLimit({ recents, favorites, properties, mapFiles }: LocalData): string[] {
  const newestFirst = recents.entries().sort(([, a], [, b]) => b - a);
  const evictedIds: string[] = [];
  let totalBytes = 0;

  for (const [index, [id]] of newestFirst.entries()) {
    const property = properties.get(id);
    if (property && !favorites.get(id)) {
      totalBytes += sumFileSizes(getRetainedFiles(mapFiles.store.getState(), property));
    }
    if (index >= MAX_RECENT_COUNT || totalBytes > MAX_RECENT_BYTES) evictedIds.push(id);
  }
  return evictedIds;
}

/** Evicts the oldest recents, then every property and file that no favorite or recent references. */
export async function evictUnusedData(localData: LocalData): Promise<void> {
  const { properties, recents, favorites, mapFiles } = localData;
  await recents.applyChanges(findRecentsOverLimit(localData).map((id) => [id, undefined]));

  const unreferenced = properties
    .entries()
    .filter(([id]) => !favorites.get(id) && !recents.get(id));
  await properties.applyChanges(unreferenced.map(([id]) => [id, undefined]));

  const files = mapFiles.store.getState();
  const retainedFiles = properties
    .entries()
    .flatMap(([, property]) => getRetainedFiles(files, property));
  await mapFiles.deleteFilesExcept(new Set(retainedFiles.map((file) => file.name)));
}

export async function clearRecents(localData: LocalData): Promise<void> {
  const { recents } = localData;
  await recents.applyChanges(recents.entries().map(([id]) => [id, undefined]));
  await evictUnusedData(localData);
}
