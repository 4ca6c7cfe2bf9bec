import type {EventQuery} from '@ropeline/core/contract/events';
import {id, instant} from '@ropeline/core/contract/fields';
import type {Selectable} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {eventPath} from '../checkout/links';
import type {Db, Tables} from '../db/database';
import {afterKey, matchesQuery, PAGE_LIMIT, toPage} from '../db/pages';
import {found} from '../http/errors';
import type {Services} from '../services';
import {withFigures} from './figures';

export type EventRow = Selectable<Tables['events']>;

const eventsOf = (db: Db, venueId: string) =>
  db.selectFrom('events').selectAll().where('venueId', '=', venueId);

export const findEvent = async (db: Db, venueId: string, eventId: string) =>
  found(
    await eventsOf(db, venueId).where('id', '=', eventId).executeTakeFirst(),
  );

const describe = ({db, publicUrl}: Services, rows: EventRow[], now: Date) =>
  withFigures(
    db,
    rows.map(row => ({
      ...row,
      checkoutUrl:
        row.status === 'draft' ? null : publicUrl + eventPath(row.id),
    })),
    now,
  );

export const readEvent = async (
  services: Services,
  actor: Actor,
  eventId: string,
) => {
  const row = await findEvent(services.db, actor.venue.id, eventId);
  const [event] = await describe(services, [row], actor.now);
  return found(event);
};

export const listEvents = async (
  services: Services,
  {venue, now}: Actor,
  {group, search, after}: EventQuery,
) => {
  const order = group === 'upcoming' ? 'asc' : 'desc';
  const rows = await eventsOf(services.db, venue.id)
    .$if(group === 'draft', query => query.where('status', '=', 'draft'))
    .$if(group === 'upcoming' || group === 'past', query =>
      query.where('endsAt', group === 'past' ? '<=' : '>', now.toISOString()),
    )
    .where(matchesQuery('searchText', search))
    .where(afterKey(after, {startsAt: instant, id}, order))
    .orderBy('startsAt', order)
    .orderBy('id', order)
    .limit(PAGE_LIMIT)
    .execute();
  const {items, next} = toPage(rows, row => [row.startsAt, row.id]);
  return {items: await describe(services, items, now), next};
};
