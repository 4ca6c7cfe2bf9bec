import {setTimeout as sleep} from 'node:timers/promises';
import formbody from '@fastify/formbody';
import {sumBy} from 'es-toolkit';
import Fastify from 'fastify';
import {GATEWAY_KEY} from './checkout';

const usualBehaviour = () => ({
  /** The status that a new reader charge, online charge or refund starts in. */
  reader: 'paid',
  online: 'pending',
  refund: 'paid',
  /** Added to what a new charge takes. */
  surchargeCents: 0,
  /** How often `settle` sends its webhook. */
  webhooks: 2,
  /**
   * Called for each API request, which waits for it. It may give 'error' (503,
   * nothing done), 'drop-request' or 'drop-reply'.
   */
  fault: async _request => undefined,
});

/** A gateway on loopback that keeps the contract of docs/payments.md, and can misbehave. */
export const startGateway = async () => {
  const charges = new Map();
  const refunds = new Map();
  const behaviour = usualBehaviour();
  const app = Fastify({forceCloseConnections: true});
  await app.register(formbody);

  const sumOf = (rows, matches) =>
    sumBy([...rows.values()].filter(matches), row => row.amountCents);

  /** Ends a pending charge or refund, as a card or a bank would. */
  const settle = async (id, status = 'paid') => {
    const row = charges.get(id) ?? refunds.get(id);
    if (row.status === 'pending') row.status = status;
    await Promise.allSettled(
      Array.from({length: behaviour.webhooks}, () =>
        fetch(row.webhookUrl, {
          method: 'POST',
          headers: {'content-type': 'application/json'},
          body: JSON.stringify({id}),
        }).then(response => response.text()),
      ),
    );
    return row;
  };

  app.get('/pay/:id', ({params}, reply) =>
    reply.type('text/html').send(
      `<!doctype html><title>Test gateway</title><form method="post">
      <p>${charges.get(params.id).amountCents}</p>
      <button name="status" value="paid">Pay</button>
      <button name="status" value="failed">Decline</button></form>`,
    ),
  );
  app.post('/pay/:id', async ({params, body}, reply) =>
    reply.redirect((await settle(params.id, body.status)).returnUrl, 303),
  );

  await app.register(async api => {
    api.addHook('preHandler', async (request, reply) => {
      request.fault = await behaviour.fault(request);
      if (request.fault === 'error' || request.fault === 'drop-request')
        return reply.code(503).send({});
      if (request.headers.authorization !== `Bearer ${GATEWAY_KEY}`)
        return reply.code(401).send({});
      request.accountId = request.headers['x-account-id'];
    });
    api.addHook('onSend', async request => {
      if (request.fault?.startsWith('drop')) request.socket.destroy();
    });

    const own = (rows, id, {accountId}) =>
      rows.get(id)?.accountId === accountId ? rows.get(id) : undefined;
    const read = rows => async (request, reply) =>
      own(rows, request.params.id, request) ?? reply.code(404).send({});

    api.get('/account', async () => ({
      name: 'Test account',
      readers: [
        {id: 'front', label: 'Front door'},
        {id: 'side', label: 'Side door'},
      ],
    }));
    api.get('/charges/:id', read(charges));
    api.get('/refunds/:id', read(refunds));
    api.put('/charges/:id', async ({params: {id}, body, accountId}) => {
      if (!charges.has(id))
        charges.set(id, {
          ...body,
          id,
          accountId,
          amountCents: body.amountCents + behaviour.surchargeCents,
          status: body.readerId ? behaviour.reader : behaviour.online,
          payUrl: body.readerId ? null : `${url}/pay/${id}`,
        });
      return charges.get(id);
    });
    api.post('/charges/:id/cancel', async (request, reply) => {
      const charge = own(charges, request.params.id, request);
      if (charge?.status === 'pending') charge.status = 'failed';
      return charge ?? reply.code(404).send({});
    });
    api.put('/refunds/:id', async (request, reply) => {
      const {params, body, accountId} = request;
      if (refunds.has(params.id)) return refunds.get(params.id);
      // No cap on the amount, so that a refund sent twice shows in the balance.
      if (own(charges, body.chargeId, request)?.status !== 'paid')
        return reply.code(422).send({});
      const refund = {...body, ...params, accountId, status: behaviour.refund};
      refunds.set(refund.id, refund);
      return refund;
    });
  });

  const url = await app.listen({host: '127.0.0.1', port: 0});

  return {
    url,
    behaviour,
    charges,
    refunds,
    settle,
    reset: () => void Object.assign(behaviour, usualBehaviour()),
    /** Applies a fault, or a delay in milliseconds, to the next request that matches "PUT /charges". */
    once: (start, fault) => {
      let isSpent = false;
      behaviour.fault = async ({method, url: path}) => {
        if (isSpent || !`${method} ${path}`.startsWith(start)) return;
        isSpent = true;
        return typeof fault === 'number' ? sleep(fault) : fault;
      };
    },
    /** Charges less refunds, for one account or for all. */
    balance: (accountId?) => {
      const counts = row =>
        row.status === 'paid' && row.accountId === (accountId ?? row.accountId);
      return sumOf(charges, counts) - sumOf(refunds, counts);
    },
    stop: () => app.close(),
  };
};
