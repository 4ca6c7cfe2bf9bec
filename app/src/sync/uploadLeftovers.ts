import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {doorRoutes, MAX_BATCH} from '@ropeline/core/contract/door';
import {chunk, groupBy} from 'es-toolkit';
import {
  readItems,
  removeItems,
  saveItem,
  type StoredItem,
} from '../db/queueStore';
import type {Call} from './doorSetting';
import {mayStillBeAsked} from './DoorQueue';

const upload = async (
  storage: AsyncStorage,
  call: Call,
  items: StoredItem[],
) => {
  for (const batch of chunk(items, MAX_BATCH)) {
    const {results} = await call(doorRoutes.sync, {
      body: {operations: batch.map(item => item.operation)},
    });
    for (const item of batch) {
      const result = results.find(
        ({localId}) => localId === item.operation.localId,
      );
      if (result?.reason)
        await saveItem(storage, {...item, refusal: result.reason});
      else if (result) await removeItems(storage, item.owner, [result.localId]);
    }
  }
};

/** Hands in what a user queued at venues that they have since left, or lost access to. */
export const uploadLeftovers = async (
  storage: AsyncStorage,
  {userId, openVenueId}: {userId: string; openVenueId?: string},
  callAt: (venueId: string) => Call,
) => {
  const leftovers = (await readItems(storage)).filter(
    item =>
      item.owner.userId === userId &&
      item.owner.venueId !== openVenueId &&
      !item.refusal &&
      !mayStillBeAsked(item),
  );
  const byVenue = Object.entries(
    groupBy(leftovers, item => item.owner.venueId),
  );
  await Promise.all(
    byVenue.map(([venueId, items]) => upload(storage, callAt(venueId), items)),
  );
};
