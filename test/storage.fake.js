/** The part of AsyncStorage that the app uses, in memory. Set `isFull` to make writes fail. */
export function createFakeStorage(items = new Map()) {
  const storage = {
    items,
    isFull: false,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => items.set(key, value));
    },
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  return storage;
}
