import {
  MOST_FLAGS_COUNTED,
  type Dashboard,
} from '@ropeline/core/contract/dashboard';
import type {Venue} from '@ropeline/core/contract/venues';
import {addNights, nightOf} from '@ropeline/core/nights';
import {oneNight} from '@ropeline/core/ranges';
import {HALF_HOUR} from '@ropeline/core/series';
import {sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {executePrepared} from '../db/prepared';
import {guestSnapshot} from '../guests/snapshot';
import {found} from '../http/errors';
import {reservationSnapshot} from '../reservations/snapshot';
import {arrivalsByTime, crowdByNight, headcounts, NO_CROWD} from './attendance';
import {publishedEvents} from './events';
import {revenueByType} from './takings';

type Standing = Omit<Dashboard['setup'], 'payments'> & {openFlags: number};

const whatNeedsDoing = async (db: Db, venue: Venue) => {
  const rowsOf = (table: string) =>
    sql`select from ${sql.table(table)} where venue_id = ${venue.id}`;
  const [row] = await executePrepared(
    db,
    sql<Standing>`select
      exists (${rowsOf('cover_schedules')}) as cover,
      exists (${rowsOf('tables')}) as tables,
      exists (${rowsOf('invites')}) or exists (${rowsOf('members')} offset 1) as staff,
      exists (${rowsOf('events')} and status <> 'draft') as event,
      (select count(*) from (
        ${rowsOf('flags')} and handled_at is null
        limit ${sql.lit(MOST_FLAGS_COUNTED)}
      ) open) as open_flags`,
  );
  const {openFlags, ...steps} = found(row);
  const payments = venue.ownTerminal || venue.paymentAccountId !== null;
  return {openFlags, setup: {...steps, payments}};
};

export const readDashboard = async (
  db: Db,
  {venue, now}: Actor,
  night = nightOf(now, venue),
): Promise<Dashboard> => {
  const scope = {venue, ...oneNight(night)};
  const weekEarlier = {venue, ...oneNight(addNights(night, -7))};
  const events = (await publishedEvents(db, scope, now)).filter(
    event => event.status !== 'cancelled',
  );
  const revenue = await revenueByType(db, scope);

  return {
    night,
    events,
    ...((await crowdByNight(db, scope)).get(night) ?? NO_CROWD),
    tickets: {
      sold: sumBy(events, ({totals}) => totals.sold),
      imported: sumBy(events, ({imported}) => imported.count),
      scanned: sumBy(
        events,
        ({totals, imported}) => totals.scanned + imported.scanned,
      ),
    },
    guestList: await guestSnapshot(db, venue.id, night),
    reservations: await reservationSnapshot(db, venue.id, night),
    ga: await headcounts(db, scope),
    revenueCents: sumBy(Object.values(revenue), type => type.revenueCents),
    revenueByType: revenue,
    arrivals: await arrivalsByTime(db, scope, HALF_HOUR),
    arrivalsWeekEarlier: await arrivalsByTime(db, weekEarlier, HALF_HOUR),
    ...(await whatNeedsDoing(db, venue)),
  };
};
