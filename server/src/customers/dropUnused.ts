import {sql} from 'kysely';
import type {Db} from '../db/database';

const REFERRING_TABLES = [
  'tickets',
  'orders',
  'guestEntries',
  'reservations',
  'sales',
  'checkIns',
  'customerMarks',
];

/** A customer that a correction left with nothing would keep a name that no erasure finds. */
export const dropUnusedCustomers = (trx: Db, venueId: string, ids: string[]) =>
  sql`delete from customers c where venue_id = ${venueId} and id = any(${ids}) and ${sql.join(
    REFERRING_TABLES.map(
      table =>
        sql`not exists (select from ${sql.table(table)} where customer_id = c.id)`,
    ),
    sql` and `,
  )}`.execute(trx);
