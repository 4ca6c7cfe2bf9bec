/** AsyncStorage in memory. With `isFull` set, every write fails. */
export const memoryStorage = (values = new Map()) => {
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => storage.setMany({[key]: value}),
    setMany: async entries => {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of Object.entries(entries))
        values.set(key, value);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
};
