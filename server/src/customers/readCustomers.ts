import type {CustomerSearch} from '@ropeline/core/contract/customers';
import * as field from '@ropeline/core/contract/fields';
import {nightOf} from '@ropeline/core/nights';
import {parsePhone} from '@ropeline/core/phones';
import {orderBy} from 'es-toolkit';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';
import {matchesByTrigrams} from '../db/trigrams';
import {found} from '../http/errors';
import {markOn, marksInForce} from './marks';

const BY_NAME = {
  'c.searchText': z.string().refine(key => !key.includes('\0')),
  'c.id': field.id,
};

const customersOf = (
  db: Db,
  {venue, now}: Actor,
  night = nightOf(now, venue),
) =>
  db
    .selectFrom('customers as c')
    .selectAll('c')
    .select(markOn(venue.id, 'c.id', night).as('mark'))
    .where('c.venueId', '=', venue.id);

export const listCustomers = async (
  db: Db,
  actor: Actor,
  {search, mark, after}: CustomerSearch,
) => {
  const {venue, now} = actor;
  const isMarked = sql<boolean>`c.ever_marked and c.id in (
    select m.customer_id from ${marksInForce(venue.id, nightOf(now, venue))} and m.kind = ${mark}) is true`;
  const listed = customersOf(db, actor)
    .where('c.erasedAt', 'is', null)
    .$if(mark !== undefined, query => query.where(isMarked))
    .limit(PAGE_LIMIT);

  if (!search) {
    const rows = await listed
      .where(afterKey(after, BY_NAME, 'asc'))
      .orderBy('c.searchText')
      .orderBy('c.id')
      .execute();
    return toPage(rows, ({searchText, id}) => [searchText, id]);
  }

  // Paged by name, a search for Zoe would first read everyone from A to Y.
  const matches = await listed
    .where(matchesByTrigrams('c.searchText', search))
    .where(afterKey(after, {'c.id': field.id}, 'asc'))
    .orderBy('c.id')
    .execute();
  const {items, next} = toPage(matches, ({id}) => [id]);
  return {
    items: orderBy(items, ['visits', 'searchText'], ['desc', 'asc']),
    next,
  };
};

export const lookUpCustomer = async (
  db: Db,
  actor: Actor,
  {phone, night}: {phone: string; night?: string},
) => {
  const customer = await customersOf(db, actor, night)
    .where('c.phone', '=', parsePhone(phone, actor.venue.country))
    .executeTakeFirst();
  return {customer: customer ?? null};
};

export const findCustomer = async (db: Db, actor: Actor, id: string) =>
  found(
    await customersOf(db, actor)
      .select(
        sql<boolean>`exists (select from guest_entries
          where customer_id = c.id and all_time and removed_at is null)`.as(
          'allTime',
        ),
      )
      .where('c.id', '=', id)
      .executeTakeFirst(),
  );
