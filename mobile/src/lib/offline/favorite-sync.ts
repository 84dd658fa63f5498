import type { Favorite } from '@whichdoor/core/api/favorites';
import { propertySchema, type Property } from '@whichdoor/core/api/properties';

import { showErrorToast } from '@/store/toast';

import { processSequentially } from './background-task';
import type { Change, Collection, Records } from './collection';
import type { LocalFavorite } from './schemas';
import { createSyncTask, type SyncContext, type SyncTask } from './sync-task';
import { isPermanentError } from '../api/failures';

export interface FavoriteSync extends SyncTask {
  /** An undo passes the previous `lastOpenedAt` to restore the sort order. */
  addFavorite(property: Property, lastOpenedAt?: number): Promise<void>;
  removeFavorite(propertyId: string): Promise<void>;
  markOpened(propertyId: string): Promise<void>;
}

/** Skips each copy that changed since `snapshot`, which was taken before the request. */
function storeFetchedProperties(
  properties: Collection<Property>,
  snapshot: Records<Property>,
  fetchedProperties: Property[],
): Promise<void> {
  const changes = fetchedProperties
    .filter(({ id }) => !properties.get(id) || properties.get(id) === snapshot.get(id))
    .map((property): Change<Property> => [property.id, property]);
  return properties.applyChanges(changes);
}

async function pushFavorite({ api, localData }: SyncContext, id: string): Promise<void> {
  const { favorites, properties } = localData;
  await favorites.flushWrites();
  const favorite = favorites.get(id);
  if (!favorite?.dirtyField) return;

  let syncedFavorite: LocalFavorite | undefined;
  try {
    if (favorite.isFavorite) {
      await api.putFavorite(id, { lastOpenedAt: new Date(favorite.lastOpenedAt).toISOString() });
      // The starred copy can be stale, or a search result that has no pins.
      if (favorite.dirtyField === 'isFavorite') {
        const snapshot = properties.store.getState();
        await storeFetchedProperties(properties, snapshot, [await api.getProperty(id)]);
      }
      syncedFavorite = { ...favorite, dirtyField: null };
    } else {
      await api.deleteFavorite(id);
    }
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    showErrorToast(error);
  }

  const wasChangedDuringRequest = favorites.get(id) !== favorite;
  if (!wasChangedDuringRequest) await favorites.applyChanges([[id, syncedFavorite]]);
}

async function fetchAllFavorites({ api }: SyncContext): Promise<Favorite[]> {
  const favorites: Favorite[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listFavorites(cursor);
    favorites.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return favorites;
}

function toLocalFavorite({ lastOpenedAt }: Favorite): LocalFavorite {
  return { isFavorite: true, lastOpenedAt: Date.parse(lastOpenedAt), dirtyField: null };
}

async function pullFavorites(context: SyncContext): Promise<void> {
  const { favorites, properties } = context.localData;
  const snapshot = properties.store.getState();
  const remoteFavorites = await fetchAllFavorites(context);

  const remoteById = new Map(remoteFavorites.map((item) => [item.id, toLocalFavorite(item)]));
  const allIds = new Set([...favorites.store.getState().keys(), ...remoteById.keys()]);
  const favoriteChanges = [...allIds]
    .filter((id) => !favorites.get(id)?.dirtyField)
    .map((id): Change<LocalFavorite> => [id, remoteById.get(id)]);
  const remoteProperties = remoteFavorites.map((item) => propertySchema.parse(item));

  await Promise.all([
    storeFetchedProperties(properties, snapshot, remoteProperties),
    favorites.applyChanges(favoriteChanges),
  ]);
}

export function createFavoriteSync(
  context: SyncContext,
  onFavoritesAdded: () => void,
): FavoriteSync {
  const { localData, getServerTime, signal } = context;
  const { favorites, properties } = localData;

  function pushChanges(): Promise<void> {
    const dirtyEntries = favorites.entries().filter(([, favorite]) => favorite.dirtyField);
    return processSequentially(dirtyEntries, signal, async ([id, { isFavorite, dirtyField }]) => {
      await pushFavorite(context, id);
      if (isFavorite && dirtyField === 'isFavorite') onFavoritesAdded();
    });
  }

  async function pullChanges(): Promise<void> {
    await pullFavorites(context);
    onFavoritesAdded();
  }

  const task = createSyncTask(pushChanges, pullChanges, signal);

  async function saveFavorite(id: string, favorite: LocalFavorite): Promise<void> {
    await favorites.set(id, favorite);
    void task.requestRun();
  }

  return {
    ...task,
    async addFavorite(property, lastOpenedAt = getServerTime()) {
      await Promise.all([
        properties.set(property.id, properties.get(property.id) ?? property),
        saveFavorite(property.id, { isFavorite: true, lastOpenedAt, dirtyField: 'isFavorite' }),
      ]);
      onFavoritesAdded();
    },
    removeFavorite(id) {
      const lastOpenedAt = getServerTime();
      return saveFavorite(id, { isFavorite: false, lastOpenedAt, dirtyField: 'isFavorite' });
    },
    async markOpened(id) {
      const favorite = favorites.get(id);
      if (!favorite?.isFavorite) return;
      const dirtyField = favorite.dirtyField ?? 'lastOpenedAt';
      await saveFavorite(id, { isFavorite: true, lastOpenedAt: getServerTime(), dirtyField });
    },
  };
}
