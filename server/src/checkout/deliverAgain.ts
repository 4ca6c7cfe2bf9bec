import {admits} from '@ropeline/core/soldTickets';
import type {Actor} from '../accounts/authorize';
import {throttle} from '../accounts/throttle';
import {readPhone} from '../customers/matchCustomers';
import {asUnavailable, conflict, found, invalid} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {orderPath} from './links';
import {mailOrder} from './orderMail';
import {readOrder} from './readOrder';

// In a quarter of an hour. Anyone can open a venue, and the operator pays for texts.
const SENDS_BY_ONE_USER = 100;

const orderToDeliver = async (
  services: Services,
  {venue, member}: Actor,
  ticketId: string,
) => {
  const ticket = found(
    await services.db
      .selectFrom('tickets')
      .select(['orderId', 'status'])
      .where('venueId', '=', venue.id)
      .where('id', '=', ticketId)
      .executeTakeFirst(),
  );
  if (!ticket.orderId || !admits(ticket))
    throw conflict(
      'nothing_to_send',
      'Only a valid pre-sale or comp ticket can be sent.',
    );
  await throttle(services, `deliver ${member.userId}`, SENDS_BY_ONE_USER);
  return readOrder(services.db, ticket.orderId);
};

export const resendTicket = async (
  services: Services,
  actor: Actor,
  ticketId: string,
  correctedEmail?: string | null,
) => {
  const order = await orderToDeliver(services, actor, ticketId);
  const buyerEmail = correctedEmail || order.buyerEmail;
  if (!buyerEmail) throw invalid({email: 'required'});
  await mailOrder(services, {...order, buyerEmail}).catch(
    asUnavailable(services.log, 'mail_failed'),
  );
  if (buyerEmail === order.buyerEmail) return;
  await changeVenue(services, actor.venue.id, async trx => {
    await trx
      .updateTable('orders')
      .set({buyerEmail})
      .where('id', '=', order.id)
      .execute();
    await trx
      .updateTable('tickets')
      .set({buyerEmail})
      .where('orderId', '=', order.id)
      .execute();
  });
};

export const textTicket = async (
  services: Services,
  actor: Actor,
  ticketId: string,
  typedPhone?: string | null,
) => {
  const {sms, publicUrl, log} = services;
  if (!sms) throw conflict('no_sms', 'This server cannot send texts.');
  const order = await orderToDeliver(services, actor, ticketId);
  const to = readPhone(typedPhone, actor.venue.country) ?? order.buyerPhone;
  if (!to) throw invalid({phone: 'required'});
  const text = `Your tickets for ${order.event.name}: ${publicUrl}${orderPath(order.id)}`;
  await sms.send({to, text}).catch(asUnavailable(log, 'sms_failed'));
};
