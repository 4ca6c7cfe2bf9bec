import type {PromoterEarnings} from '@ropeline/core/contract/promoters';
import type {NightRange} from '@ropeline/core/contract/reports';
import {payoutOf, totalEarnings} from '@ropeline/core/promoters';
import {groupBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {csvCells, csvText} from '../http/csv';
import {membersOf} from '../staff/members';
import {ownPromoterId} from './terms';

type Night = Omit<PromoterEarnings['nights'][number], 'payoutCents'> & {
  memberId: string;
};

/** SQL for the tickets `t` that count as sold. */
export const isEarning = sql`t.status in ('valid', 'checked_in')`;

const readNights = async (db: Db, actor: Actor, {from, to}: NightRange) => {
  const venueId = actor.venue.id;
  const ownId = ownPromoterId(actor);
  const wanted = sql`venue_id = ${venueId} and night between ${from} and ${to}
    and promoter_member_id ${ownId ? sql`= ${ownId}` : sql`is not null`}`;

  // Like its Sale, a ticket belongs to its event's night.
  const {rows} = await sql<Night>`
    with work (member_id, night, listed, arrived, tickets) as (
      select promoter_member_id, night, people, 0, 0 from guest_totals where ${wanted}
      union all
      select promoter_member_id, night, 0, sum(count), 0 from check_ins where ${wanted}
      group by night, promoter_member_id
      union all
      select promoter_member_id, night, 0, 0, count(*) from events e join tickets t using (venue_id)
      where ${wanted} and t.event_id = e.id
        and ${isEarning} and e.status <> 'cancelled'
      group by night, promoter_member_id
    ), nights as (
      select member_id, night, sum(listed) as listed, sum(arrived) as arrived, sum(tickets) as tickets
      from work where listed + arrived + tickets > 0 group by 1, 2
    )
    select n.*, coalesce(per_arrival_cents, 0) as per_arrival_cents,
      coalesce(per_ticket_cents, 0) as per_ticket_cents
    from nights n left join lateral (
      select * from promoter_rates r
      where r.venue_id = ${venueId} and r.member_id = n.member_id and r.from_night <= n.night
      order by r.from_night desc limit 1
    ) rate on true
    order by n.night desc`.execute(db);
  return rows.map(night => ({...night, payoutCents: payoutOf(night)}));
};

/** Someone who has left the role stays in the ranges in which they worked. */
export const promoterEarnings = async (
  db: Db,
  actor: Actor,
  range: NightRange,
): Promise<PromoterEarnings[]> => {
  const [members, nights] = await Promise.all([
    membersOf(db, actor.venue.id).execute(),
    readNights(db, actor, range),
  ]);
  const nightsByMember = groupBy(nights, night => night.memberId);
  return members
    .filter(({id}) => id === (ownPromoterId(actor) ?? id))
    .map(({id, displayName, role, active}) => {
      const worked = nightsByMember[id] ?? [];
      const current = role === 'promoter' && active;
      return {
        id,
        displayName,
        current,
        nights: worked,
        ...totalEarnings(worked),
      };
    })
    .filter(promoter => promoter.current || promoter.nights.length > 0);
};

export const payoutsCsv = (promoters: PromoterEarnings[], {venue}: Actor) => {
  const {money} = csvCells(venue);
  const rows = promoters.flatMap(({displayName, nights}) =>
    nights.toReversed().map(night => ({displayName, ...night})),
  );
  return csvText([rows], {
    Promoter: row => row.displayName,
    Night: row => row.night,
    Listed: row => row.listed,
    Arrived: row => row.arrived,
    'Per arrival': row => money(row.perArrivalCents),
    'Tickets sold': row => row.tickets,
    'Per ticket': row => money(row.perTicketCents),
    Payout: row => money(row.payoutCents),
  });
};
