import {decimalsOf, MAX_AMOUNT} from '@ropeline/core/money';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {conflict} from '../http/errors';
import {readVenue} from './readVenue';

/** Every amount that can be set before the currency locks. */
const AMOUNTS = [
  ['cover_schedules', 'price_men_cents'],
  ['cover_schedules', 'price_women_cents'],
  ['ticket_types', 'price_cents'],
  ['promotions', 'value', "kind = 'fixed'"],
  ['reservations', 'min_spend_cents'],
  ['reservations', 'deposit_cents'],
  ['promoter_rates', 'per_arrival_cents'],
  ['promoter_rates', 'per_ticket_cents'],
  ['cash_floats', 'amount_cents'],
  ['cash_drops', 'amount_cents'],
] as const;

/** A hold counts, since its buyer is about to pay, and so does a signed drawer. */
export const isCurrencyLocked = async (db: Db, venueId: string) => {
  const anyOf = (table: 'sales' | 'ticketHolds' | 'closeOuts') =>
    db.selectFrom(table).select('venueId').where('venueId', '=', venueId);
  return Boolean(
    await anyOf('sales')
      .unionAll(anyOf('ticketHolds'))
      .unionAll(anyOf('closeOuts'))
      .limit(1)
      .executeTakeFirst(),
  );
};

/** Prices keep their figures: $20.00 becomes ¥20, and not ¥2,000. */
export const carryPricesOver = async (
  trx: Db,
  venueId: string,
  currency: string,
) => {
  const before = await readVenue(trx, venueId);
  if (currency === before.currency) return;
  if (await isCurrencyLocked(trx, venueId))
    throw conflict(
      'currency_locked',
      'The currency cannot change after the first sale.',
    );

  const factor = 10 ** (decimalsOf(currency) - decimalsOf(before.currency));
  for (const [table, name, condition = 'true'] of AMOUNTS) {
    const column = sql.raw(name);
    await sql`update ${sql.raw(table)}
      set ${column} = least(greatest(round(${column} * ${factor}::numeric), 1), ${MAX_AMOUNT})
      where venue_id = ${venueId} and ${column} > 0 and ${sql.raw(condition)}`.execute(
      trx,
    );
  }
};
