import {addNights, nightOf, type VenueClock} from '@ropeline/core/nights';
import {holdOf} from '@ropeline/core/reservations';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {violates, type Db} from '../db/database';
import {conflict} from '../http/errors';
import {reservationsSeenBy} from './readReservations';

/**
 * Keeps coming reservations at their wall-clock times when the venue's zone or
 * cut-off changes. Otherwise a new 23:30 would not overlap an old 23:00.
 */
export const retimeHolds = async (trx: Db, actor: Actor, clock: VenueClock) => {
  const {venue, now} = actor;
  if (
    clock.timezone === venue.timezone &&
    clock.nightCutoff === venue.nightCutoff
  )
    return;

  const coming = await reservationsSeenBy(trx, actor)
    .where('r.night', '>=', addNights(nightOf(now, clock), -1))
    .execute();
  const holds = coming.map(reservation => ({
    id: reservation.id,
    ...holdOf(reservation, clock),
  }));
  try {
    await sql`
      update reservations r set hold = tstzrange(moved."startsAt", moved."endsAt")
      from json_to_recordset(${JSON.stringify(holds)})
        as moved (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
      where r.venue_id = ${venue.id} and r.id = moved.id`.execute(trx);
  } catch (error) {
    if (!violates(error, 'one_party_per_table')) throw error;
    throw conflict(
      'table_overlap',
      'Two reservations near the cut-off would then overlap on one table. Move one of them first.',
    );
  }
};
