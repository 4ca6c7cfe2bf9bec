import {randomUUID} from 'node:crypto';
import {parsePhone} from '@ropeline/core/phones';
import {searchTextOf} from '@ropeline/core/search';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {found, invalid} from '../http/errors';

type Person = {name: string; phone: string | null};

/** An optional number as typed, in E.164. Refuses one that is not possible. */
export const readPhone = (
  typed: string | null | undefined,
  country: string,
) => {
  if (!typed) return null;
  const phone = parsePhone(typed, country);
  if (!phone) throw invalid({phone: 'phone'});
  return phone;
};

/**
 * Gives each person a customer, matched on the number alone and never renamed.
 * Call it under the venue lock.
 */
export const matchCustomers = async <P extends Person>(
  trx: Db,
  venueId: string,
  people: P[],
) => {
  const matched = people.map(person => ({
    ...person,
    searchText: searchTextOf(person.name, person.phone),
    customerId: randomUUID() as string,
  }));
  const column = (key: 'customerId' | 'name' | 'phone' | 'searchText') =>
    matched.map(person => person[key]);
  const {rows} = await sql<{id: string; phone: string}>`
    with added as (
      insert into customers (venue_id, id, name, phone, search_text)
      select ${venueId}, * from unnest(${column('customerId')}::uuid[], ${column('name')}::text[],
        ${column('phone')}::text[], ${column('searchText')}::text[])
      on conflict (venue_id, phone) do nothing
      returning id, phone
    )
    select id, phone from added where phone is not null
    union all
    select id, phone from customers where venue_id = ${venueId} and phone = any(${column('phone')})`.execute(
    trx,
  );

  const idByPhone = new Map<string | null, string>(
    rows.map(({phone, id}) => [phone, id]),
  );
  return matched.map(person => ({
    ...person,
    customerId: idByPhone.get(person.phone) ?? person.customerId,
  }));
};

export const matchCustomer = async (trx: Db, venueId: string, person: Person) =>
  found((await matchCustomers(trx, venueId, [person]))[0]);
