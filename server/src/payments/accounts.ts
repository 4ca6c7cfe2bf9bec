import type {ActivityDetail} from '@ropeline/core/contract/activity';
import type {PaymentOptions} from '@ropeline/core/contract/payments';
import type {Venue} from '@ropeline/core/contract/venues';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {asUnavailable, conflict} from '../http/errors';
import {linkMail} from '../mail/linkMail';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {accessGateway, requireGateway} from './gatewayAccess';
import type {Credentials} from './payments';
import {seal} from './sealing';

type Change = Extract<ActivityDetail, {kind: 'payment_account'}>['change'];

const DEEDS: Record<Change, string> = {
  gateway_connected: 'connected a gateway account',
  gateway_removed: 'disconnected the gateway account',
  terminal_on: "turned on the venue's own card terminal",
  terminal_off: "turned off the venue's own card terminal",
};

export const readPaymentOptions = async (
  {db, payments, sms}: Services,
  venueId: string,
): Promise<PaymentOptions> => {
  const {ownTerminal, accountId, name, readers} = await db
    .selectFrom('venues')
    .leftJoin('paymentAccounts as account', join =>
      join
        .onRef('account.venueId', '=', 'venues.id')
        .onRef('account.accountId', '=', 'venues.paymentAccountId'),
    )
    .select(['ownTerminal', 'accountId', 'account.name', 'readers'])
    .where('venues.id', '=', venueId)
    .executeTakeFirstOrThrow();
  return {
    gatewayAvailable: payments !== null,
    gateway:
      payments && accountId && readers
        ? {accountId, name: name || accountId, readers}
        : null,
    ownTerminal,
    sms: sms !== null,
  };
};

/** Checks the credentials with the gateway, and keeps them with its answer. */
const storeAccount = async (
  services: Services,
  venueId: string,
  {accountId, key}: Credentials,
) => {
  const {gateway, secretKey} = requireGateway(services);
  const account = await gateway
    .account({accountId, key})
    .catch(asUnavailable(services.log, 'gateway_unreachable'));
  if (!account)
    throw conflict(
      'gateway_refused',
      'The gateway does not accept this account ID and key.',
    );
  const details = {
    sealedKey: seal(secretKey, venueId, key),
    name: account.name,
    readers: JSON.stringify(account.readers),
  };
  await services.db
    .insertInto('paymentAccounts')
    .values({venueId, accountId, ...details})
    .onConflict(existing =>
      existing.columns(['venueId', 'accountId']).doUpdateSet(details),
    )
    .execute();
};

const mailOwners = async (
  {db, mail, publicUrl}: Services,
  {venue, member}: Actor,
  change: Change,
) => {
  const owners = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('email')
    .where('venueId', '=', venue.id)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .execute();
  const wording = {
    subject: `Payment settings changed at ${venue.name}`,
    body: `${member.displayName} ${DEEDS[change]} at ${venue.name}.`,
    action: 'Open Ropeline',
    footnote:
      'Every owner is told of such a change. If you did not expect it, check Payments in Settings now.',
  };
  await Promise.all(
    owners.map(({email}) =>
      mail.send(linkMail(email, `${publicUrl}/app/`, wording)),
    ),
  );
};

const applyChange = async (
  services: Services,
  actor: Actor,
  change: Change,
  fields: Partial<Pick<Venue, 'paymentAccountId' | 'ownTerminal'>>,
) => {
  const venueId = actor.venue.id;
  await changeVenue(services, venueId, async trx => {
    await trx
      .updateTable('venues')
      .set(fields)
      .where('id', '=', venueId)
      .execute();
    await recordActivity(trx, actor, {kind: 'payment_account', change});
  });
  services.background.run('mailing the owners', () =>
    mailOwners(services, actor, change),
  );
  return readPaymentOptions(services, venueId);
};

export const connectGateway = async (
  services: Services,
  actor: Actor,
  credentials: Credentials,
) => {
  await storeAccount(services, actor.venue.id, credentials);
  return applyChange(services, actor, 'gateway_connected', {
    paymentAccountId: credentials.accountId,
  });
};

export const disconnectGateway = (services: Services, actor: Actor) =>
  applyChange(services, actor, 'gateway_removed', {paymentAccountId: null});

export const setOwnTerminal = (
  services: Services,
  actor: Actor,
  ownTerminal: boolean,
) =>
  applyChange(services, actor, ownTerminal ? 'terminal_on' : 'terminal_off', {
    ownTerminal,
  });

export const refreshReaders = async (services: Services, {venue}: Actor) => {
  const {id: venueId, paymentAccountId: accountId} = venue;
  if (accountId) {
    const {credentials} = await accessGateway(services, {venueId, accountId});
    await storeAccount(services, venueId, credentials);
    services.nudges.venueChanged(venueId);
  }
  return readPaymentOptions(services, venueId);
};
