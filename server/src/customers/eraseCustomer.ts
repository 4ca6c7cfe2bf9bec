import {searchTextOf} from '@ropeline/core/search';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {deleteMark} from './marks';
import {findCustomer} from './readCustomers';

const name = 'Erased guest';
const searchText = searchTextOf(name, null);
const person = {name, phone: null, searchText};
const buyer = {buyerName: name, buyerPhone: null, buyerEmail: null};
// The submission is a hash of what the buyer typed.
const order = {...buyer, submission: sql<string>`id::text`};

/** Blanks whatever names or describes the person. Every row that counts stays. */
export const eraseCustomer = (services: Services, actor: Actor, id: string) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {venueId, phone, erasedAt} = await findCustomer(trx, actor, id);
    const theirs = sql<boolean>`venue_id = ${venueId} and customer_id = ${id}`;

    // An order that got no tickets has no customer. The addresses are still on the tickets.
    const theirTries = sql<boolean>`venue_id = ${venueId}
      and status in ('failed', 'returned') and buyer_email is not null
      and (buyer_phone = ${phone}
        or buyer_email in (select buyer_email from tickets where ${theirs}))`;
    const updates = [
      trx.updateTable('orders').set(order).where(theirTries),
      trx
        .updateTable('customers')
        .set({...person, erasedAt: erasedAt ?? actor.now})
        .where('venueId', '=', venueId)
        .where('id', '=', id),
      trx
        .updateTable('tickets')
        .set({...buyer, searchText})
        .where(theirs),
      trx
        .updateTable('guestEntries')
        .set({...person, note: ''})
        .where(theirs),
      trx
        .updateTable('reservations')
        .set({...person, note: ''})
        .where(theirs),
      trx
        .updateTable('sales')
        .set({refundReason: null})
        .where(theirs)
        .where('refundReason', 'is not', null),
      trx.updateTable('orders').set(order).where(theirs),
    ];
    for (const update of updates) await update.execute();
    await deleteMark(trx, venueId, id);
    if (!erasedAt) await recordActivity(trx, actor, {kind: 'customer_erased'});
  });
