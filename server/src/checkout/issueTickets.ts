import {randomUUID} from 'node:crypto';
import {totalOf} from '@ropeline/core/orders';
import {hashTicketCode, newTicketCode} from '@ropeline/core/ticketCodes';
import {sql, type Selectable} from 'kysely';
import {matchCustomers} from '../customers/matchCustomers';
import {insertRows, updateRows} from '../db/bulk';
import type {Db, Tables} from '../db/database';
import {executePrepared} from '../db/prepared';

export type OrderToIssue = Pick<
  Selectable<Tables['orders']>,
  | 'id'
  | 'eventId'
  | 'origin'
  | 'lines'
  | 'buyerName'
  | 'buyerEmail'
  | 'buyerPhone'
  | 'promoterMemberId'
  | 'networkAddress'
> & {night: string; paymentRef: string | null};

/**
 * Writes the orders' tickets, each bought one with its own Sale, and makes
 * their mail due. Needs the venue lock, and the stock locked and checked.
 */
export const issueTickets = async (
  trx: Db,
  venueId: string,
  orders: OrderToIssue[],
  now: Date,
) => {
  const buyers = await matchCustomers(
    trx,
    venueId,
    orders.map(order => ({
      order,
      name: order.buyerName,
      phone: order.buyerPhone,
    })),
  );
  const seats = buyers.flatMap(({order, customerId, searchText}) =>
    order.lines.flatMap(({ticketTypeId, quantity, priceCents}) =>
      Array.from({length: quantity}, () => {
        const shared = {
          eventId: order.eventId,
          ticketTypeId,
          customerId,
          paymentRef: order.paymentRef,
          createdAt: now,
        };
        const sale =
          order.origin === 'presale'
            ? ({
                ...shared,
                id: randomUUID(),
                night: order.night,
                kind: 'presale_ticket',
                heads: 1,
                amountCents: priceCents,
                method: 'card',
                status: 'paid',
              } as const)
            : null;
        const code = newTicketCode();
        const ticket = {
          ...shared,
          origin: order.origin,
          code,
          codeHash: hashTicketCode(code),
          buyerName: order.buyerName,
          buyerEmail: order.buyerEmail,
          buyerPhone: order.buyerPhone,
          searchText,
          saleId: sale?.id ?? null,
          orderId: order.id,
          promoterMemberId: order.promoterMemberId,
        };
        return {sale, ticket};
      }),
    ),
  );
  const sales = seats.flatMap(({sale}) => sale ?? []);
  const tickets = seats.map(({ticket}) => ticket);
  const issued = buyers.map(({order, customerId}) => ({
    id: order.id,
    status: 'issued' as const,
    customerId,
    mailDueAt: now,
    // Free tickets count towards the caps for as long as a hold would have.
    networkAddress: totalOf(order.lines) > 0 ? null : order.networkAddress,
  }));

  await executePrepared(
    trx,
    sql`with issued as (${updateRows('orders', venueId, issued)}),
      new_tickets as (${insertRows('tickets', venueId, tickets)})
      ${sales.length > 0 ? insertRows('sales', venueId, sales) : sql`select`}`,
  );
};
