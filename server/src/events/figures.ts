import type {TicketFigures, VenueEvent} from '@ropeline/core/contract/events';
import {groupBy, keyBy, sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {listedTypes, versionOf} from './listedTypes';

type Figures = Pick<
  VenueEvent,
  'ticketTypes' | 'ticketTypesVersion' | 'totals' | 'imported'
>;

const orZero = <Column extends string>(column: Column) =>
  sql<number>`coalesce(${sql.ref(column)}, 0)`.as(column);

const typesOf = (db: Db, eventIds: string[], now: Date) =>
  listedTypes(db, eventIds)
    .select([
      orZero('sold'),
      orZero('comps'),
      orZero('scanned'),
      orZero('refunded'),
      orZero('revenueCents'),
      // Offline doors can sell past the quantity.
      sql<number>`greatest(quantity - sold_count, 0)`.as('remaining'),
      sql<number>`(
        select coalesce(sum(quantity), 0) from ticket_holds
        where ticket_type_id = type.id and expires_at > ${now}
      )`.as('held'),
    ])
    .execute();

const importsOf = (db: Db, eventIds: string[]) =>
  db
    .selectFrom('ticketTallies')
    .select(['eventId', 'sold as count', 'scanned'])
    .where('eventId', 'in', eventIds)
    .where('ticketTypeId', 'is', null)
    .execute();

const totalsOf = (types: TicketFigures[]): TicketFigures => {
  const sum = (figure: keyof TicketFigures) =>
    sumBy(types, type => type[figure]);
  return {
    sold: sum('sold'),
    comps: sum('comps'),
    scanned: sum('scanned'),
    refunded: sum('refunded'),
    revenueCents: sum('revenueCents'),
    quantity: sum('quantity'),
    remaining: sum('remaining'),
  };
};

/** Adds each event's ticket types and their figures, whatever has been sold. */
export const withFigures = async <Row extends {id: string}>(
  db: Db,
  events: Row[],
  now: Date,
): Promise<(Row & Figures)[]> => {
  if (events.length === 0) return [];
  const ids = events.map(event => event.id);
  const types = groupBy(await typesOf(db, ids, now), type => type.eventId);
  const imports = keyBy(await importsOf(db, ids), tally => tally.eventId);
  return events.map(event => {
    const ticketTypes = types[event.id] ?? [];
    return {
      ...event,
      ticketTypes,
      ticketTypesVersion: versionOf(ticketTypes),
      totals: totalsOf(ticketTypes),
      imported: imports[event.id] ?? {count: 0, scanned: 0},
    };
  });
};
