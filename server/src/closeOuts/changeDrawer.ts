import type {DrawerKey} from '@ropeline/core/contract/closeOuts';
import {nightOf} from '@ropeline/core/nights';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {liveFigures} from './readDrawers';

const readDrawer = async (
  trx: Db,
  venueId: string,
  {night, memberId}: DrawerKey,
) => {
  const key = {venueId, night, memberId};
  const live = found(
    await liveFigures(trx, key)
      .where('members.id', '=', memberId)
      .executeTakeFirst(),
  );
  const closeOut = await trx
    .selectFrom('closeOuts')
    .select(['countedCents', 'signedBy'])
    .where(({and}) => and(key))
    .executeTakeFirst();
  return {key, live, closeOut, inLog: {night, memberName: live.memberName}};
};

type LockedDrawer = Awaited<ReturnType<typeof readDrawer>>;

/** Sales and refunds take the same lock, so the figures hold still meanwhile. */
export const changeDrawer = (
  services: Services,
  {venue}: Actor,
  key: DrawerKey,
  write: (trx: Db, drawer: LockedDrawer) => Promise<void>,
) =>
  changeVenue(services, venue.id, async trx =>
    write(trx, await readDrawer(trx, venue.id, key)),
  );

export const assertUnsigned = ({closeOut}: LockedDrawer) => {
  if (closeOut)
    throw conflict(
      'signed_off',
      'This drawer is already signed off, so its figures cannot change.',
    );
};

export const assertNightBegun = ({key}: LockedDrawer, {now, venue}: Actor) => {
  if (key.night > nightOf(now, venue))
    throw conflict('night_not_begun', 'This night has not begun yet.');
};
