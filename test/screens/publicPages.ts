import {randomUUID} from 'node:crypto';
import {buyTickets, connectGateway} from '../support/checkout';
import {addEvent} from '../support/rows';
import {friday} from '../support/times';
import {openVenue} from '../support/venue';
import {inTurn, press, type} from './moves';
import {UNPAID_CENTS} from './troubledPayments';

const BUYER = {name: 'Ana Díaz', email: 'ana@example.com'};

/** A mail as a mail program shows it, with its attached pictures in place. */
const shown = ({html, attachments}) =>
  attachments.reduce(
    (page, {cid, content}) =>
      page.replaceAll(
        `cid:${cid}`,
        `data:image/png;base64,${content.toString('base64')}`,
      ),
    html,
  );

/** The buyer's pages, the password pages and the e-mails, each as a `url` or as `html`. */
export const publicPages = async server => {
  const {mailbox, nobody, payments} = server;
  const club = await openVenue(server, {name: 'The Ember Room'});
  const {owner} = club;
  const mailAfter = async (request, address) => {
    await request;
    return mailbox.take(address);
  };
  const event = fields =>
    addEvent(club, {
      name: 'Midnight Frequency',
      description: 'Two rooms and a guest headliner. 21+ with ID.',
      ...fields,
    });
  const buy = (offered, quantity) =>
    buyTickets(server, offered, {...BUYER, quantity});

  const gateway = await mailAfter(connectGateway(club), owner.user.email);
  const reset = await mailAfter(
    nobody.post('/auth/reset', {email: owner.user.email}),
    owner.user.email,
  );
  const signUp = await mailAfter(
    nobody.post('/auth/sign-up', {name: 'Bo Lind', email: 'bo@example.com'}),
    'bo@example.com',
  );
  const invite = await mailAfter(
    owner.post('/members', {
      displayName: 'Cy Roux',
      email: 'cy@example.com',
      role: 'door',
    }),
    'cy@example.com',
  );

  const onSale = await event();
  await club.insert('ticketTypes', {
    eventId: onSale.id,
    name: 'VIP',
    priceCents: 6000,
    quantity: 6,
    position: 1,
  });
  const notYet = await event();
  await club.update('ticketTypes', notYet.ticketType.id, {
    saleStart: friday('03:00'),
  });
  const soldOut = await event({quantity: 2});
  const tickets = await mailAfter(buy(soldOut, 2), BUYER.email);
  const declined = await buy(
    await event({priceCents: payments.behaviour.declinedAmountCents}),
  );
  const held = await buy(await event({priceCents: UNPAID_CENTS}));
  const cancelled = await event();
  await mailAfter(buy(cancelled), BUYER.email);
  const cancellation = await mailAfter(
    owner.post(`/events/${cancelled.id}/cancel`),
    BUYER.email,
  );

  return {
    'buyer-offer': {url: `/e/${onSale.id}`},
    'buyer-offer-errors': {
      url: `/e/${onSale.id}`,
      move: inTurn(
        type('Name', BUYER.name),
        type('E-mail', BUYER.email),
        press('Continue to payment'),
      ),
    },
    'buyer-not-yet': {url: `/e/${notYet.id}`},
    'buyer-sold-out': {url: `/e/${soldOut.id}`},
    'buyer-cancelled': {url: `/e/${cancelled.id}`},
    'buyer-unknown': {url: `/e/${randomUUID()}`},
    'buyer-order': {url: tickets.link},
    'buyer-order-held': {url: held.url},
    'buyer-order-declined': {url: declined.url},
    'buyer-order-cancelled': {url: cancellation.link},
    'password-sign-up': {url: signUp.link},
    'password-reset': {url: reset.link},
    'password-invite': {url: invite.link},
    'password-expired': {url: '/password/spent'},
    'mail-sign-up': {html: shown(signUp)},
    'mail-reset': {html: shown(reset)},
    'mail-invite': {html: shown(invite)},
    'mail-payment-account': {html: shown(gateway)},
    'mail-tickets': {html: shown(tickets)},
    'mail-cancellation': {html: shown(cancellation)},
  };
};
