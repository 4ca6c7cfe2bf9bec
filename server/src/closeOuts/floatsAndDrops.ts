import type {DrawerKey, NewDrop} from '@ropeline/core/contract/closeOuts';
import {formatAmount} from '@ropeline/core/money';
import {isEqual} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {assertNightBegun, assertUnsigned, changeDrawer} from './changeDrawer';

export const setFloat = (
  services: Services,
  actor: Actor,
  key: DrawerKey,
  amountCents: number,
) =>
  changeDrawer(services, actor, key, async (trx, drawer) => {
    if (drawer.live.floatCents === amountCents) return;
    assertUnsigned(drawer);
    await trx
      .insertInto('cashFloats')
      .values({...drawer.key, amountCents})
      .onConflict(row =>
        row
          .columns(['venueId', 'night', 'memberId'])
          .doUpdateSet({amountCents}),
      )
      .execute();
    await recordActivity(trx, actor, {
      kind: 'float',
      ...drawer.inLog,
      amountCents,
    });
  });

export const addDrop = (
  services: Services,
  actor: Actor,
  key: DrawerKey,
  {localId: id, amountCents}: NewDrop,
) =>
  changeDrawer(services, actor, key, async (trx, drawer) => {
    const {venue, member, now} = actor;
    const drop = {...drawer.key, amountCents};
    const earlier = await trx
      .selectFrom('cashDrops')
      .select(['venueId', 'night', 'memberId', 'amountCents'])
      .where('venueId', '=', venue.id)
      .where('id', '=', id)
      .executeTakeFirst();
    if (isEqual(earlier, drop)) return;
    if (earlier)
      throw conflict(
        'drop_recorded',
        `This drop is already recorded as ${formatAmount(earlier.amountCents, venue.currency)}. Remove that one to correct it.`,
      );

    assertUnsigned(drawer);
    assertNightBegun(drawer, actor);
    await trx
      .insertInto('cashDrops')
      .values({...drop, id, recordedBy: member.id, at: now})
      .execute();
    await recordActivity(trx, actor, {
      kind: 'drop',
      change: 'added',
      ...drawer.inLog,
      amountCents,
    });
  });

export const removeDrop = (
  services: Services,
  actor: Actor,
  {id, ...key}: DrawerKey & {id: string},
) =>
  changeDrawer(services, actor, key, async (trx, drawer) => {
    assertUnsigned(drawer);
    const removed = await trx
      .deleteFrom('cashDrops')
      .where(({and}) => and({...drawer.key, id}))
      .returning('amountCents')
      .executeTakeFirst();
    await recordActivity(trx, actor, {
      kind: 'drop',
      change: 'removed',
      ...drawer.inLog,
      ...found(removed),
    });
  });
