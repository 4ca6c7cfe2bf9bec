import {id, instant} from '@ropeline/core/contract/fields';
import type {flagRoutes} from '@ropeline/core/contract/flags';
import type {ParsedInput} from '@ropeline/core/contract/route';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {lookUpFrom} from '../db/lookUp';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';
import {found} from '../http/errors';
import type {Services} from '../services';

const lookUp = lookUpFrom('flags');
const names = [
  lookUp('tickets', 'buyerName', 'refId'),
  ...['guestEntries', 'reservations', 'promotions', 'ticketTypes'].map(table =>
    lookUp(table, 'name', 'refId'),
  ),
];
const subject = sql<string | null>`nullif(coalesce(${sql.join(names)}), '')`;

const firstMemberName = sql<
  string | null
>`(select display_name from members where id = (detail->>'firstMemberId')::uuid)`;

export const listFlags = async (
  db: Db,
  venueId: string,
  {status, from, to, after}: ParsedInput<typeof flagRoutes.list>['query'],
) => {
  let query = db
    .selectFrom('flags')
    .innerJoin('members', 'members.id', 'flags.memberId')
    .leftJoin('members as handler', 'handler.id', 'flags.handledBy')
    .selectAll('flags')
    .select([
      'members.displayName as memberName',
      'handler.displayName as handledByName',
      subject.as('subject'),
      firstMemberName.as('firstMemberName'),
    ])
    .where('flags.venueId', '=', venueId)
    .where(sql`(handled_at is not null)`, '=', status === 'handled')
    .where(afterKey(after, {'flags.at': instant, 'flags.id': id}, 'desc'));
  if (from) query = query.where('night', '>=', from);
  if (to) query = query.where('night', '<=', to);
  return toPage(
    await query
      .orderBy('flags.at', 'desc')
      .orderBy('flags.id', 'desc')
      .limit(PAGE_LIMIT)
      .execute(),
    flag => [flag.at, flag.id],
  );
};

export const markFlag = async (
  {db, nudges}: Services,
  {venue, member, now}: Actor,
  flagId: string,
  handled: boolean,
) => {
  found(
    await db
      .updateTable('flags')
      .set(
        handled
          ? {handledAt: now, handledBy: member.id}
          : {handledAt: null, handledBy: null},
      )
      .where('venueId', '=', venue.id)
      .where('id', '=', flagId)
      .returning('id')
      .executeTakeFirst(),
  );
  nudges.venueChanged(venue.id);
};
