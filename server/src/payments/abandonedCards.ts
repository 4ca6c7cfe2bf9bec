import {MINUTE_MS} from '@ropeline/core/nights';
import type {Db} from '../db/database';
import {concludeCardSale} from '../door/cardSales';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {callOffCharges} from './charges';

const TERMINAL_MINUTES = 30;

export type SaleKey = {venueId: string; id: string};

export const callOffCard = (db: Db, {venueId, id}: SaleKey) =>
  callOffCharges(db)
    .where('venueId', '=', venueId)
    .where('saleId', '=', id)
    .executeTakeFirst();

/**
 * Fails a pending Sale without waiting for the gateway. Should its money come
 * after all, it goes back. Needs the venue lock.
 */
export const abandonCard = async (trx: Db, sale: SaleKey, now: Date) => {
  const venue = await readVenue(trx, sale.venueId);
  await concludeCardSale(trx, {venue, now}, sale.id, 'failed');
  await callOffCard(trx, sale);
};

export const giveUpOnCard = (services: Services, sale: SaleKey) =>
  changeVenue(services, sale.venueId, trx =>
    abandonCard(trx, sale, services.clock.now()),
  );

/** Own-terminal Sales that nobody approved or declined, and that still hold stock. */
export const forgottenTerminalSales = ({db, clock}: Services) =>
  db
    .selectFrom('sales')
    .select(['venueId', 'id'])
    .where('status', '=', 'pending')
    .where('staffConfirmed', '=', true)
    .where(
      'createdAt',
      '<',
      new Date(clock.now().getTime() - TERMINAL_MINUTES * MINUTE_MS).toJSON(),
    )
    .limit(10)
    .execute();
