import type {Stock} from '@ropeline/core/orders';
import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';

const LOCK = `
  select id from ticket_types where venue_id = $1 and id = any($2)
  order by id for no key update`;

const COUNT = `
  select id, quantity - sold_count as unsold,
    (select coalesce(sum(h.quantity), 0) from ticket_holds h
     where h.ticket_type_id = t.id and h.expires_at > $3) as held
  from ticket_types t where venue_id = $1 and id = any($2)`;

/**
 * Locks ticket types until the transaction ends. What may be sold of each is
 * `unsold - held`. A transaction that needs the venue lock takes that first.
 */
export const lockStock = async (
  trx: Db,
  venueId: string,
  ticketTypeIds: string[],
  now: Date,
) => {
  await runPrepared(trx, LOCK, [venueId, ticketTypeIds]);
  // A statement of its own, to see the holds of whoever had the lock before.
  return runPrepared<Stock>(trx, COUNT, [venueId, ticketTypeIds, now]);
};
