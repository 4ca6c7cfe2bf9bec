import {HOLD_MINUTES} from '@ropeline/core/orders';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {sendPage} from '../http/views';
import {waitBriefly} from '../payments/pacing';
import {startCharge} from '../payments/settleCharge';
import type {Services} from '../services';
import {holdTickets} from './holdTickets';
import {eventPath, orderPath, returnPath} from './links';
import {readOffer} from './offer';
import {offerPage, REFUSALS} from './offerPage';
import {readOrderForm, typedForm} from './orderForm';
import {minutesHeld, orderPage} from './orderPage';
import {abandonOrder, refreshOrder} from './pendingOrders';
import {qrPng} from './qrPng';
import {readOrder} from './readOrder';

type Visit = {Params: {id: string}; Querystring: {promoter?: unknown}};

const page = {schema: {hide: true}, bodyLimit: 16_384};
const REFRESH_SECONDS = {waiting: 3, held: 30};

// Leads a buyer who comes back to the event to their own hold, which would
// otherwise look like someone else's basket.
const basketCookie = (eventId: string, orderId: string, publicUrl: string) =>
  `basket=${orderId}; Path=${eventPath(eventId)}; Max-Age=${HOLD_MINUTES * 60}; HttpOnly; SameSite=Lax${publicUrl.startsWith('https:') ? '; Secure' : ''}`;

const readBasket = async ({db, clock}: Services, cookies = '') => {
  const orderId = /(?:^|; )basket=([\w-]+)/.exec(cookies)?.[1];
  const order = orderId && (await readOrder(db, orderId).catch(() => null));
  return order && minutesHeld(order, clock.now()) > 0 && orderPath(order.id);
};

export const serveBuyerPages = (app: FastifyInstance, services: Services) => {
  app.get<Visit>(eventPath(':id'), page, async (request, reply) => {
    const {params, query, headers} = request;
    const offer = await readOffer(services, params.id, query.promoter);
    return sendPage(reply, 'shop/offer', {
      ...offerPage(offer),
      basketPath: await readBasket(services, headers.cookie),
    });
  });

  app.post<Visit>(eventPath(':id'), page, async (request, reply) => {
    const {params, query, body, ip: networkAddress} = request;
    const readIt = () => readOffer(services, params.id, query.promoter);
    const offer = await readIt();
    const typed = typedForm.parse(body);
    const {wish, errors} = readOrderForm(offer, typed);
    if (!wish)
      return sendPage(
        reply.code(400),
        'shop/offer',
        offerPage(offer, typed, errors),
      );

    const hold = await holdTickets(services, {offer, wish, networkAddress});
    if ('refusal' in hold)
      return sendPage(reply.code(409), 'shop/offer', {
        ...offerPage(await readIt(), typed, {tickets: REFUSALS[hold.refusal]}),
        basketPath: await readBasket(services, request.headers.cookie),
      });

    const {orderId, unsent} = hold;
    if (unsent)
      await waitBriefly(services, () => startCharge(services, unsent));
    else await refreshOrder(services, orderId);
    return reply
      .header(
        'set-cookie',
        basketCookie(offer.event.id, orderId, services.publicUrl),
      )
      .redirect(orderPath(orderId), 303);
  });

  const sendOrder = async (
    reply: FastifyReply,
    id: string,
    hasReturned: boolean,
  ) => {
    const order = await refreshOrder(services, id);
    if (hasReturned && order.status !== 'pending')
      return reply.redirect(orderPath(order.id), 303);
    const view = orderPage(order, services.clock.now(), hasReturned);
    if (order.status === 'pending')
      reply.header(
        'refresh',
        REFRESH_SECONDS[view.isWaiting ? 'waiting' : 'held'],
      );
    return sendPage(reply.header('x-robots-tag', 'noindex'), 'shop/order', {
      ...view,
      tickets: view.tickets.map(ticket => ({
        ...ticket,
        picture: ticket.code && qrPng(ticket.code).toString('base64'),
      })),
    });
  };
  app.get<Visit>(orderPath(':id'), page, ({params}, reply) =>
    sendOrder(reply, params.id, false),
  );
  app.get<Visit>(returnPath(':id'), page, ({params}, reply) =>
    sendOrder(reply, params.id, true),
  );

  app.post<Visit>(
    `${orderPath(':id')}/cancel`,
    page,
    async ({params}, reply) => {
      await abandonOrder(services, await readOrder(services.db, params.id));
      const {id, status, eventId, promoterMemberId} = await readOrder(
        services.db,
        params.id,
      );
      return reply.redirect(
        status === 'failed'
          ? eventPath(eventId, promoterMemberId)
          : orderPath(id),
        303,
      );
    },
  );
};
