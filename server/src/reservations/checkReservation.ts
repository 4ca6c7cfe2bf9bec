import {isActiveReservation} from '@ropeline/core/arrivals';
import type {
  Reservation,
  ReservationFields,
} from '@ropeline/core/contract/reservations';
import type {Table} from '@ropeline/core/contract/tables';
import {wallClock} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {statusesOpenTo, type Hold} from '@ropeline/core/reservations';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict} from '../http/errors';
import {findMember} from '../staff/members';
import {findTable} from '../tables/tables';
import {ACTIVE_STATUSES} from './statuses';

export type Draft = ReservationFields & Hold & Pick<Reservation, 'status'>;

export const rangeOf = ({startsAt, endsAt}: Hold) =>
  sql<string>`tstzrange(${startsAt}, ${endsAt})`;

const assertAgreesWithDoor = (draft: Draft, before?: Reservation) => {
  const arrived = before?.arrivedCount ?? 0;
  if (draft.partySize < arrived)
    throw conflict(
      'below_arrived',
      `${arrived} of this party have arrived, so it can’t be smaller than that.`,
      {partySize: 'tooSmall'},
    );
  if (arrived > 0 && draft.night !== before?.night)
    throw conflict(
      'already_arrived',
      'This party has arrived, so it can’t move to another night.',
    );
  if (
    draft.status === before?.status ||
    statusesOpenTo(arrived).includes(draft.status)
  )
    return;
  throw arrived > 0
    ? conflict(
        'already_arrived',
        'This party has arrived. Complete the reservation to free its table.',
      )
    : conflict(
        'not_arrived',
        'Nobody in this party has arrived. Check them in to seat them.',
      );
};

const assertTableIsFree = async (
  trx: Db,
  {venue}: Actor,
  {id: tableId, label, retired}: Table,
  hold: Hold,
  ownId: string | null,
) => {
  if (retired)
    throw conflict(
      'table_retired',
      `${label} has been retired. Pick another table.`,
    );
  const other = await trx
    .selectFrom('reservations')
    .select(['name', 'time', 'endsAt', 'untilClosing'])
    .where('tableId', '=', tableId)
    .where('hold', '&&', rangeOf(hold))
    .where('status', 'in', ACTIVE_STATUSES)
    .where('id', 'is distinct from', ownId)
    .orderBy('startsAt')
    .executeTakeFirst();
  if (!other) return;
  const end = other.untilClosing
    ? 'closing'
    : wallClock(other.endsAt, venue.timezone).time;
  throw conflict(
    'table_overlap',
    `This overlaps another reservation: ${label} is held for ${other.name} from ${other.time} until ${end}.`,
  );
};

const assertCanServe = async (trx: Db, {venue}: Actor, memberId: string) => {
  const {displayName, role, active} = await findMember(trx, venue.id, memberId);
  if (!active || !can(role, 'reservations.read'))
    throw conflict(
      'not_a_server',
      `${displayName} can’t be given a table. Pick another server.`,
    );
};

const keepsItsHold = (draft: Draft, before?: Reservation) =>
  before?.tableId === draft.tableId &&
  before.startsAt === draft.startsAt &&
  before.endsAt === draft.endsAt &&
  isActiveReservation(before.status);

/** Call it under the venue lock, which keeps its answer true until the save. */
export const checkReservation = async (
  trx: Db,
  actor: Actor,
  draft: Draft,
  before?: Reservation,
) => {
  const {tableId, serverMemberId} = draft;
  assertAgreesWithDoor(draft, before);
  if (serverMemberId && serverMemberId !== before?.serverMemberId)
    await assertCanServe(trx, actor, serverMemberId);
  if (!tableId) return;
  const table = await findTable(trx, actor.venue.id, tableId);
  if (isActiveReservation(draft.status) && !keepsItsHold(draft, before))
    await assertTableIsFree(trx, actor, table, draft, before?.id ?? null);
};
