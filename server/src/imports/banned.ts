import type {CheckedRow} from '@ropeline/core/contract/imports';
import {can} from '@ropeline/core/permissions';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {marksInForce} from '../customers/marks';
import type {Db} from '../db/database';

export const markBanned = async <Row extends CheckedRow>(
  db: Db,
  {venue, member}: Actor,
  night: string,
  rows: Row[],
) => {
  if (!can(member.role, 'customers.lookUp')) return rows;
  const banned = await sql<{phone: string | null}>`
    select phone from customers
    where venue_id = ${venue.id} and phone = any(${rows.map(row => row.phone)})
      and id in (select customer_id from ${marksInForce(venue.id, night)} and kind = 'banned')`.execute(
    db,
  );
  const phones = new Set(banned.rows.map(({phone}) => phone));
  return rows.map(row => ({...row, banned: phones.has(row.phone)}));
};
