/** The limit of Android 11's SQLite. */
const withinLimit = keys => {
  if (keys.length > 999) throw new Error('too many SQL variables');
  return keys;
};

/** AsyncStorage in memory. With `isFull` set, every write fails. */
export const memoryStorage = (values = new Map()) => {
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(
        withinLimit(keys).map(key => [key, values.get(key) ?? null]),
      ),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => storage.setMany({[key]: value}),
    setMany: async entries => {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of Object.entries(entries))
        values.set(key, value);
    },
    removeMany: async keys =>
      withinLimit(keys).forEach(key => values.delete(key)),
  };
  return storage;
};
