/** Android's default AsyncStorage limits. Release builds raise the total. */
const MAX_ENTRY_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

function assertWithinLimits(entries) {
  const sizes = [...entries].map(([key, value]) => key.length + Buffer.byteLength(value));
  const totalBytes = sizes.reduce((total, size) => total + size, 0);
  if (totalBytes > MAX_TOTAL_BYTES || sizes.some((size) => size > MAX_ENTRY_BYTES)) {
    throw new Error(`Storage limit exceeded with totalBytes=${totalBytes}.`);
  }
}

/** An in-memory AsyncStorage. Writes fail while `isFull` is true. */
export function createFakeStorage() {
  const entries = new Map();
  const storage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('SQLITE_FULL');
      assertWithinLimits(new Map([...entries, ...pairs]));
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}

export function createFakeSecureStorage() {
  let session = null;
  return {
    readSession: async () => session,
    async writeSession(value) {
      session = value;
    },
    async deleteSession() {
      session = null;
    },
  };
}
