import {
  isInOrder,
  type EventChanges,
  type NewEvent,
} from '@ropeline/core/contract/events';
import {instant} from '@ropeline/core/contract/fields';
import {timesOnNight} from '@ropeline/core/eventTimes';
import {nightOf, toMillis} from '@ropeline/core/nights';
import {searchTextOf} from '@ropeline/core/search';
import {omit} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found, invalid} from '../http/errors';
import {findEvent} from './readEvents';
import {openEdit, replaceTypes, typesOfEvent} from './saveTicketTypes';

// Each of these runs under the venue lock.

const columnsOf = ({name, description, startsAt, endsAt}: NewEvent) => {
  if (!isInOrder(startsAt, endsAt)) throw invalid({endsAt: 'endBeforeStart'});
  return {
    name,
    description,
    searchText: searchTextOf(name, null),
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  };
};

export const createEvent = async (
  trx: Db,
  actor: Actor,
  {localId: id = randomUUID(), ...fields}: NewEvent,
) => {
  const earlier = await trx
    .selectFrom('events')
    .select('id')
    .where('venueId', '=', actor.venue.id)
    .where('id', '=', id)
    .executeTakeFirst();
  // After a lost reply, the form may have been corrected before it was sent again.
  if (earlier) return editEvent(trx, actor, id, fields);

  const event = found(
    await trx
      .insertInto('events')
      .values({
        ...columnsOf(fields),
        id,
        venueId: actor.venue.id,
        night: nightOf(fields.startsAt, actor.venue),
      })
      .onConflict(taken => taken.column('id').doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
  await replaceTypes({trx, actor, event}, fields.ticketTypes ?? []);
  return event;
};

export const editEvent = async (
  trx: Db,
  actor: Actor,
  id: string,
  changes: EventChanges,
) => {
  const {event: before} = await openEdit(trx, actor, id);
  const fields = {...before, ...changes};
  // A stored night outlives a change of the venue's zone or cut-off.
  const night =
    toMillis(fields.startsAt) === toMillis(before.startsAt)
      ? before.night
      : nightOf(fields.startsAt, actor.venue);
  const event = await trx
    .updateTable('events')
    .set({...columnsOf(fields), night})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (changes.ticketTypes)
    await replaceTypes(
      {trx, actor, event},
      changes.ticketTypes,
      changes.ticketTypesVersion,
    );
  if (night !== before.night)
    await trx
      .updateTable('sales')
      .set({night})
      .where('eventId', '=', id)
      .where('kind', '=', 'presale_ticket')
      .execute();
  return event;
};

export const copyEvent = async (
  trx: Db,
  actor: Actor,
  id: string,
  {night, localId}: {night: string; localId?: string},
) => {
  const event = await findEvent(trx, actor.venue.id, id);
  const ticketTypes = (await typesOfEvent(trx, id)).map(type =>
    omit(type, ['id']),
  );
  const times = timesOnNight({...event, ticketTypes}, night, actor.venue);
  if (!instant.safeParse(times.endsAt).success) throw invalid({night: 'date'});
  return createEvent(trx, actor, {...event, ...times, localId});
};

export const deleteDraft = async (trx: Db, actor: Actor, id: string) => {
  if ((await findEvent(trx, actor.venue.id, id)).status !== 'draft')
    throw conflict(
      'not_a_draft',
      'Only a draft can be deleted. Cancel a published event instead.',
    );
  const ticket = await trx
    .selectFrom('tickets')
    .select('id')
    .where('eventId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (ticket)
    throw conflict(
      'event_has_tickets',
      'This draft already has tickets. Cancel it instead.',
    );
  await trx.deleteFrom('events').where('id', '=', id).execute();
};
