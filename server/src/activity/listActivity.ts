import {
  GROUP_OF_ACTIVITY,
  type ActivityGroup,
} from '@ropeline/core/contract/activity';
import {instant} from '@ropeline/core/contract/fields';
import {pickBy} from 'es-toolkit';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../db/database';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';

const kindsIn = (group: ActivityGroup) =>
  Object.keys(pickBy(GROUP_OF_ACTIVITY, own => own === group));

export const listActivity = async (
  db: Db,
  venueId: string,
  {group, after}: {group?: ActivityGroup; after?: string},
) => {
  let query = db
    .selectFrom('activity')
    .leftJoin('members', 'members.id', 'activity.memberId')
    .select(['activity.id', 'at', 'detail', 'displayName as memberName'])
    .where('activity.venueId', '=', venueId)
    .where(afterKey(after, {at: instant, 'activity.id': z.int()}, 'desc'))
    .orderBy('at', 'desc')
    .orderBy('activity.id', 'desc')
    .limit(PAGE_LIMIT);
  if (group) query = query.where(sql`detail->>'kind'`, 'in', kindsIn(group));

  const {items, next} = toPage(await query.execute(), ({at, id}) => [at, id]);
  return {items: items.map(line => ({...line, id: String(line.id)})), next};
};
