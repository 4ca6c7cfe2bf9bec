import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {chunk} from 'es-toolkit';

// Before Android 12, SQLite refuses a statement with more variables.
const MOST_KEYS = 999;

export const readValues = async (storage: AsyncStorage, keys: string[]) => {
  const parts = await Promise.all(
    chunk(keys, MOST_KEYS).map(some => storage.getMany(some)),
  );
  return parts.flatMap(part => Object.values(part));
};

export const removeKeys = async (storage: AsyncStorage, keys: string[]) => {
  for (const some of chunk(keys, MOST_KEYS)) await storage.removeMany(some);
};
