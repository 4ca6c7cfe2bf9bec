import {sumBy} from 'es-toolkit';
import {afterAll, afterEach, beforeEach, expect} from 'vitest';
import {connectGateway} from '../../test/support/checkout';
import {startGateway} from '../../test/support/gateway';
import {addCover} from '../../test/support/rows';
import {openVenue} from '../../test/support/venue';
import {httpGateway} from '../src/payments/httpGateway';
import {useServer} from './useServer';

export const soon = read => expect.poll(read, {timeout: 10_000});

/**
 * The real adapter against the loopback gateway, with a new connected club for
 * each test. Each test must end with the gateway's money equal to ours.
 */
export const useGateway = async () => {
  const gateway = await startGateway();
  afterAll(gateway.stop);
  // The server's address is not known until it has started.
  const webhookUrl = {toJSON: () => `${server.url}/payments/webhook`};
  const payments = httpGateway(gateway.url, webhookUrl);
  const server = useServer({
    payments,
    trustProxy: '127.0.0.1',
    logLevel: 'fatal',
  });
  const club = {};

  const paid = async (counts = _sale => true) =>
    sumBy(await club.rows('sales'), sale =>
      sale.status === 'paid' && counts(sale) ? sale.amountCents : 0,
    );

  beforeEach(async () => {
    gateway.reset();
    Object.assign(club, await openVenue(server));
    await connectGateway(club);
    await addCover(club);
  });
  afterEach(async () => {
    const accounts = await club.rows('paymentAccounts');
    await soon(
      async () =>
        sumBy(accounts, ({accountId}) => gateway.balance(accountId)) -
        (await paid(sale => sale.method === 'card' && !sale.staffConfirmed)),
    ).toBe(0);
  });

  return {
    gateway,
    server,
    club,
    payments,
    revenue: () => paid(),
    statuses: async table =>
      (await club.rows(table)).map(row => row.status).sort(),
    chargeOf: async sale =>
      (await club.rows('charges')).find(({saleId}) => saleId === sale.id).id,
  };
};
