import type {User} from '@ropeline/core/contract/accounts';
import type {NewVenue, VenueChanges} from '@ropeline/core/contract/venues';
import {spansCutoff} from '@ropeline/core/covers';
import {countryOfZone} from '@ropeline/core/nights';
import {isEqual} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found, invalid} from '../http/errors';
import {retimeHolds} from '../reservations/retimeHolds';
import type {Services} from '../services';
import {carryPricesOver} from './currency';
import {changeVenue, lockVenue} from './lock';

export const listMemberships = async (db: Db, user: User) => {
  const rows = await db
    .selectFrom('venues')
    .innerJoin('members', 'members.venueId', 'venues.id')
    .selectAll('venues')
    .select(['members.id as memberId', 'role', 'displayName'])
    .where('userId', '=', user.id)
    .where('active', '=', true)
    .orderBy('venues.name')
    .execute();
  return rows.map(({memberId, role, displayName, ...venue}) => ({
    venue,
    member: {
      id: memberId,
      venueId: venue.id,
      userId: user.id,
      role,
      displayName,
      active: true,
    },
  }));
};

export const createVenue = (
  {db, clock}: Pick<Services, 'db' | 'clock'>,
  user: User,
  {localId, ...fields}: NewVenue,
) =>
  db.transaction().execute(async trx => {
    const earlier = (await listMemberships(trx, user)).find(
      ({venue}) => venue.id === localId,
    );
    if (earlier) {
      if (isEqual(earlier.venue, {...earlier.venue, ...fields})) return earlier;
      throw conflict(
        'already_saved',
        'This venue was saved before your last changes. Go back to open it, and edit it in Settings.',
      );
    }

    const country = fields.country ?? countryOfZone(fields.timezone);
    if (!country) throw invalid({country: 'required'});
    const venue = found(
      await trx
        .insertInto('venues')
        .values({...fields, id: localId, country, createdAt: clock.now()})
        .onConflict(taken => taken.column('id').doNothing())
        .returningAll()
        .executeTakeFirst(),
    );
    await trx
      .insertInto('venueSequences')
      .values({venueId: venue.id})
      .execute();
    await lockVenue(trx, venue.id);
    const member = await trx
      .insertInto('members')
      .values({
        venueId: venue.id,
        userId: user.id,
        role: 'owner',
        displayName: user.name,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return {venue, member};
  });

export const editVenue = (
  services: Services,
  actor: Actor,
  changes: VenueChanges,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {venue} = actor;
    const {name, nightCutoff} = {...venue, ...changes};
    if (changes.currency)
      await carryPricesOver(trx, venue.id, changes.currency);
    const windows = await trx
      .selectFrom('coverSchedules')
      .select(['fromTime', 'toTime'])
      .where('venueId', '=', venue.id)
      .execute();
    const split = windows.find(window => spansCutoff(window, nightCutoff));
    if (split) {
      throw conflict(
        'cover_spans_cutoff',
        `The ${split.fromTime}–${split.toTime} cover would run past this cut-off. Change that cover first.`,
      );
    }
    await retimeHolds(trx, actor, {...venue, ...changes});
    return trx
      .updateTable('venues')
      .set({...changes, name})
      .where('id', '=', venue.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
