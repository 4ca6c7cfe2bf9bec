import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';

/** SQLite on a phone, IndexedDB in a browser. */
export const storage = createAsyncStorage('ropeline');

/** One JSON value. It reads as null when missing, damaged or of another format. */
export const storedValue = <Value>(
  key: string,
  format: number,
  schema: z.ZodType<Value>,
) => {
  const envelope = z.object({format: z.literal(format), value: schema});
  return {
    read: async (): Promise<Value | null> => {
      try {
        return envelope.parse(JSON.parse((await storage.getItem(key)) ?? ''))
          .value;
      } catch {
        return null;
      }
    },
    write: (value: Value) =>
      storage.setItem(key, JSON.stringify({format, value})),
  };
};
