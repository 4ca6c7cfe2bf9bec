import {runPrepared} from '../db/prepared';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {unseal} from './sealing';

const FIND_KEY =
  'select sealed_key from payment_accounts where venue_id = $1 and account_id = $2';

export const requireGateway = ({payments, secretKey}: Services) => {
  if (!payments || !secretKey)
    throw conflict('no_gateway', 'This server has no payment gateway.');
  return {gateway: payments, secretKey};
};

/** The gateway, and the credentials of a venue's present or earlier account. */
export const accessGateway = async (
  services: Services,
  {venueId, accountId}: {venueId: string; accountId: string},
) => {
  const {gateway, secretKey} = requireGateway(services);
  const [account] = await runPrepared<{sealedKey: string}>(
    services.db,
    FIND_KEY,
    [venueId, accountId],
  );
  const key = unseal(secretKey, venueId, found(account).sealedKey);
  return {gateway, credentials: {accountId, key}};
};
