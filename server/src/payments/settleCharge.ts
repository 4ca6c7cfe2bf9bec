import {concludeOrder} from '../checkout/concludeOrders';
import {concludeCardSale} from '../door/cardSales';
import type {Db} from '../db/database';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {
  askAboutCharge,
  isPaidInFull,
  recordVerdicts,
  returnCharge,
  type StoredCharge,
  type Verdict,
} from './charges';
import {replacedCards} from './replacedCards';

const concludeDoorCharge = async (
  trx: Db,
  saleId: string,
  verdict: Verdict,
  now: Date,
) => {
  if ((await recordVerdicts(trx, [verdict])).length === 0) return;
  const venue = await readVenue(trx, verdict.charge.venueId);
  const replaced = await replacedCards(trx)
    .where('card.venueId', '=', venue.id)
    .where('card.id', '=', saleId)
    .executeTakeFirst();
  const sale = await concludeCardSale(
    trx,
    {venue, now},
    saleId,
    isPaidInFull(verdict) && !replaced ? 'paid' : 'failed',
  );
  if (sale.status !== 'paid') await returnCharge(trx, verdict, now);
};

const settle =
  (isNew: boolean) => async (services: Services, charge: StoredCharge) => {
    const verdict = await askAboutCharge(services, charge, isNew);
    if (!verdict) return;
    const {venueId, saleId, orderId} = charge;
    if (orderId) await concludeOrder(services, venueId, {orderId, verdict});
    if (saleId)
      await changeVenue(services, venueId, trx =>
        concludeDoorCharge(trx, saleId, verdict, services.clock.now()),
      );
  };

/** For the one caller that has just saved the charge. */
export const startCharge = settle(true);

/** Acts on the gateway's own answer. Safe to repeat, from any process. */
export const settleCharge = settle(false);

export const settleChargeById = async (services: Services, id: string) => {
  const charge = await services.db
    .selectFrom('charges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (charge?.status === 'pending') await settleCharge(services, charge);
};
