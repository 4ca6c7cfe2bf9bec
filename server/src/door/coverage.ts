import type {SetName} from '@ropeline/core/contract/doorRows';
import {nightOf, nightStart, type VenueClock} from '@ropeline/core/nights';
import {memoize} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';

// A copy covers tonight, the next night, and any event that runs into tonight.
export const COVERAGE = `
  with scope as materialized (
    select least($2::date, min(night)) as first, $2::date + 1 as last,
      coalesce(array_agg(id order by id), '{}') as event_ids, $4::uuid as member_id
    from events
    where venue_id = $1 and status <> 'draft' and night - 1 <= $2::date
      and ends_at > $3
  )`;

const startOf = memoize(
  ([night, clock]: [string, VenueClock]) => nightStart(night, clock).toJSON(),
  {getCacheKey: ([night, clock]) => night + clock.nightCutoff + clock.timezone},
);

export const coverageValues = ({venue, member, now}: Actor) => {
  const tonight = nightOf(now, venue);
  return [venue.id, tonight, startOf([tonight, venue]), member.id];
};

const IN_NIGHTS =
  'night between (select first from scope) and (select last from scope)';
const inEvents = (column: string) =>
  `${column} = any((select event_ids from scope)::uuid[])`;

export const COVERED: Record<SetName, string> = {
  tickets: inEvents('event_id'),
  entries: `removed_at is null and (night is null or ${IN_NIGHTS})`,
  checkIns: IN_NIGHTS,
  passages: IN_NIGHTS,
  paidHeads: `member_id is not null and ticket_type_id is null and ${IN_NIGHTS}`,
  sales: `member_id = (select member_id from scope) and ${IN_NIGHTS}`,
  events: inEvents('id'),
  ticketTypes: `not removed and ${inEvents('event_id')}`,
  reservations: IN_NIGHTS,
  tables: 'true',
  schedules:
    'specific_date is null or specific_date >= (select first from scope)',
  promotions: 'valid_to >= (select first from scope)',
  members: 'true',
  marks: 'last_night is null or last_night >= (select first from scope)',
};
