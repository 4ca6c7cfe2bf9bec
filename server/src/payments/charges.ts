import {randomUUID} from 'node:crypto';
import {MINUTE_MS, toMillis} from '@ropeline/core/nights';
import {uniqBy} from 'es-toolkit';
import type {Selectable} from 'kysely';
import {returnPath} from '../checkout/links';
import type {Db, Tables} from '../db/database';
import {runPrepared} from '../db/prepared';
import type {Services} from '../services';
import {accessGateway} from './gatewayAccess';
import type {ChargeRequest, GatewayStatus, Money} from './payments';

export type StoredCharge = Selectable<Tables['charges']>;

/** How a charge ended. Pending here means given up, but still watched. */
export type Verdict = Money & {charge: StoredCharge; status: GatewayStatus};

// Whoever saves a charge asks about it first. Then the sweep takes over.
const FIRST_CHECK_MS = 5000;
// A request that we gave up on may yet reach the gateway.
const WATCH_UNKNOWN_MS = 60 * MINUTE_MS;

export const newCharge = (
  fields: Money &
    Pick<StoredCharge, 'venueId' | 'accountId' | 'description'> &
    ({orderId: string} | {saleId: string; readerId: string}),
  now: Date,
  openMinutes: number,
): StoredCharge => ({
  id: randomUUID(),
  orderId: null,
  saleId: null,
  readerId: null,
  payUrl: null,
  status: 'pending',
  createdAt: now.toISOString(),
  checkAt: new Date(now.getTime() + FIRST_CHECK_MS).toISOString(),
  cancelAt: new Date(now.getTime() + openMinutes * MINUTE_MS).toISOString(),
  ...fields,
});

const requestOf = (
  {id, amountCents, currency, description, readerId, orderId}: StoredCharge,
  publicUrl: string,
): ChargeRequest => ({
  id,
  amountCents,
  currency,
  description,
  ...(readerId === null
    ? {returnUrl: publicUrl + returnPath(String(orderId))}
    : {readerId}),
});

/** Sends, reads or cancels a charge, as it needs. Null while it is still open. */
export const askAboutCharge = async (
  services: Services,
  charge: StoredCharge,
  isNew: boolean,
): Promise<Verdict | null> => {
  const {gateway, credentials} = await accessGateway(services, charge);
  const now = services.clock.now().getTime();
  const put = () =>
    gateway.putCharge(credentials, requestOf(charge, services.publicUrl));
  const ask = async () => {
    if (isNew) return put();
    if (toMillis(charge.cancelAt) <= now)
      return gateway.cancelCharge(credentials, charge.id);
    return (await gateway.getCharge(credentials, charge.id)) ?? put();
  };

  const answer = await ask();
  if (!answer) {
    const isWatched = now - toMillis(charge.createdAt) < WATCH_UNKNOWN_MS;
    return {...charge, charge, status: isWatched ? 'pending' : 'failed'};
  }
  if (answer.status !== 'pending') return {...answer, charge};
  if (answer.payUrl && answer.payUrl !== charge.payUrl)
    await services.db
      .updateTable('charges')
      .set({payUrl: answer.payUrl})
      .where('id', '=', charge.id)
      .execute();
  return null;
};

/** Marks pending charges to be cancelled, whatever any process's clock says. */
export const callOffCharges = (db: Db) =>
  db
    .updateTable('charges')
    .set({cancelAt: new Date(0), checkAt: new Date(0)})
    .where('status', '=', 'pending')
    .returningAll();

export const isPaidInFull = ({
  charge,
  status,
  amountCents,
  currency,
}: Verdict) =>
  status === 'paid' &&
  amountCents === charge.amountCents &&
  currency === charge.currency;

const RECORD = `
  update charges set status = ($2::text[])[array_position($1, id)]
  where id = any($1::text[]) and status not in ('paid', 'failed') returning id`;

/** Gives the verdicts that nobody has acted on before. Needs the venue lock. */
export const recordVerdicts = async (trx: Db, verdicts: Verdict[]) => {
  const finalFirst = uniqBy(
    [...verdicts.filter(({status}) => status !== 'pending'), ...verdicts],
    ({charge}) => charge.id,
  );
  const recorded = await runPrepared<{id: string}>(trx, RECORD, [
    finalFirst.map(({charge}) => charge.id),
    finalFirst.map(({status}) => status),
  ]);
  return finalFirst.filter(({charge}) =>
    recorded.some(({id}) => id === charge.id),
  );
};

/** Sends back all that the gateway took, if anything, for a charge that bought nothing. */
export const returnCharge = async (
  trx: Db,
  {charge, status, amountCents, currency}: Verdict,
  now: Date,
) => {
  if (status !== 'paid' || amountCents === 0) return;
  await trx
    .insertInto('refunds')
    .values({
      venueId: charge.venueId,
      chargeId: charge.id,
      amountCents,
      currency,
      checkAt: now,
      createdAt: now,
    })
    .execute();
};
