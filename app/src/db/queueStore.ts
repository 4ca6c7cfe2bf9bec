import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Operation, Refusal} from '@ropeline/core/contract/operations';
import {attempt, sortBy} from 'es-toolkit';
import {readValues, removeKeys} from './manyKeys';

const FORMAT = 1;
const PREFIX = 'queue/';

/** A queue belongs to one user and one venue. */
export type Owner = {userId: string; venueId: string; displayName: string};

export type QueueItem = {
  order: number;
  operation: Operation;
  refusal?: Refusal;
};

export type StoredItem = QueueItem & {
  owner: Owner;
  /** Set, by the device's own clock, while a question awaits its answer. */
  askedAt?: number;
};

const prefixOf = ({userId, venueId}: Owner) => `${PREFIX}${userId}/${venueId}/`;

/** Each operation has its own key, so no write can damage another. */
export const saveItem = (storage: AsyncStorage, item: StoredItem) =>
  storage.setItem(
    prefixOf(item.owner) + item.operation.localId,
    JSON.stringify({format: FORMAT, ...item}),
  );

export const removeItems = async (
  storage: AsyncStorage,
  owner: Owner,
  localIds: string[],
) => {
  const keys = localIds.map(localId => prefixOf(owner) + localId);
  await removeKeys(storage, keys);
};

/** One owner's items or everyone's, in order. What cannot be read is left in place. */
export const readItems = async (
  storage: AsyncStorage,
  owner?: Owner,
  skippedIds = new Set<string>(),
) => {
  const prefix = owner ? prefixOf(owner) : PREFIX;
  const keys = (await storage.getAllKeys()).filter(
    key => key.startsWith(prefix) && !skippedIds.has(key.slice(prefix.length)),
  );
  const items = (await readValues(storage, keys)).flatMap(text => {
    const [, item] = attempt<(StoredItem & {format: number}) | null, Error>(
      () => JSON.parse(text ?? 'null'),
    );
    return item?.format === FORMAT ? [item] : [];
  });
  return sortBy(items, ['order']);
};
