import type {Report} from '@ropeline/core/contract/reports';
import {hasEnded} from '@ropeline/core/eventStates';
import {DAY_MINUTES, minutesIntoNight} from '@ropeline/core/nights';
import {sortBy, sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {withFigures} from '../events/figures';
import {onWallClock, total, within, type Scope} from './scope';
import {withMoreMemory} from './withMoreMemory';

export const publishedEvents = async (db: Db, scope: Scope, now: Date) =>
  withFigures(
    db,
    await db
      .selectFrom('events')
      .select(['id', 'name', 'night', 'startsAt', 'endsAt', 'status'])
      .where(within(scope))
      .where('status', '<>', 'draft')
      .orderBy('startsAt')
      .orderBy('id')
      .execute(),
    now,
  );

export const eventResults = async (
  db: Db,
  scope: Scope,
  now: Date,
): Promise<Report['events']> =>
  (await publishedEvents(db, scope, now)).map(event => {
    const tookPlace = event.status !== 'cancelled' && hasEnded(event, now);
    const types = event.ticketTypes.map(
      ({name, sold, scanned, revenueCents}) => ({
        name,
        sold,
        scanned,
        noShows: tookPlace ? sold - scanned : null,
        revenueCents,
      }),
    );
    return {
      ...event,
      ...event.totals,
      noShows: tookPlace ? sumBy(types, type => type.noShows ?? 0) : null,
      types,
    };
  });

// A ticket can be bought at any time before its night.
const ANY_TIME = {from: '2000-01-01', to: '2100-01-01'};

export const ticketSalesOverTime = async (db: Db, scope: Scope) => {
  const boughtAt = onWallClock(
    sql`floor(date_part('epoch', created_at) / 60)::int`,
    {...scope, ...ANY_TIME},
  );
  const cutoff = minutesIntoNight(scope.venue.nightCutoff, '00:00');
  const nights = await withMoreMemory(db, trx =>
    trx
      .selectFrom('sales')
      .where(within(scope))
      .where('kind', 'in', ['presale_ticket', 'walkup_ticket'])
      .where('status', '=', 'paid')
      .select([
        sql<string>`date 'epoch' + (${boughtAt} - ${cutoff}) / ${DAY_MINUTES}`.as(
          'night',
        ),
        total('heads').as('tickets'),
        total('amount_cents').as('revenueCents'),
      ])
      .groupBy(sql`1`)
      .execute(),
  );
  return sortBy(nights, ['night']);
};
