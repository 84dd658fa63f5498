import { getCenter, getDistance, getStableBox, toViewportPoint } from './geometry';

/** The long edge of a map's `preview` size. */
export const PREVIEW_RESOLUTION = 900;

/** The carousel hides its other pages from the accessibility tree. */
export function getMapImage(phone) {
  return phone.getByRole('img', /^Map of /);
}

/** Returns the long edge, in pixels, of the largest decoded size of the map, or 0 for none. */
export function getMapResolution(phone) {
  return getMapImage(phone)
    .locator('img')
    .evaluateAll((images) =>
      Math.max(0, ...images.flatMap((image) => [image.naturalWidth, image.naturalHeight])),
    );
}

/** Returns the distance in pixels from the viewer's ring to `point`, relative to the map's box. */
export async function getMarkerOffset(phone, point) {
  const mapBox = await getStableBox(getMapImage(phone));
  const markerBox = await getStableBox(phone.getByTestId('unit-marker'));
  return getDistance(getCenter(markerBox), toViewportPoint(mapBox, point));
}

/** The property cards of the active list, from the top. */
export function getPropertyCards(phone) {
  return phone.getButton(/, Austin/);
}

/** Runs in the page. A file is represented by its name and its content decoded as text. */
async function serializeStorage() {
  const awaitRequest = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  const entries = [...Object.entries(localStorage), ...Object.entries(sessionStorage)];
  let fileCount = 0;
  for (const { name } of await indexedDB.databases()) {
    const database = await awaitRequest(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const openStore = () => database.transaction(storeName).objectStore(storeName);
      for (const key of await awaitRequest(openStore().getAllKeys())) {
        const value = await awaitRequest(openStore().get(key));
        entries.push([key, value instanceof Blob ? await value.text() : JSON.stringify(value)]);
        fileCount += 1;
      }
    }
    database.close();
  }
  return { text: entries.flat().join('\n'), fileCount };
}

/** Returns those of `values` that occur in localStorage, sessionStorage or IndexedDB. */
export async function findStoredValues(phone, values) {
  const { text } = await phone.page.evaluate(serializeStorage);
  return values.filter((value) => text.includes(value));
}

export async function countStoredFiles(phone) {
  return (await phone.page.evaluate(serializeStorage)).fileCount;
}
