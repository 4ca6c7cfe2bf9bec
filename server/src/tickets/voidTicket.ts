import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

/** Its Sale stays paid. Voiding twice changes nothing. */
export const voidTicket = (services: Services, actor: Actor, id: string) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {status, eventName} = found(
      await trx
        .selectFrom('tickets')
        .innerJoin('events', 'events.id', 'eventId')
        .select(['tickets.status', 'events.name as eventName'])
        .where('tickets.venueId', '=', actor.venue.id)
        .where('tickets.id', '=', id)
        .executeTakeFirst(),
    );
    if (status === 'void') return;
    if (status === 'checked_in')
      throw conflict('already_used', 'This ticket has already been used.');
    if (status === 'refunded')
      throw conflict('refunded', 'This ticket has already been refunded.');

    await trx
      .updateTable('tickets')
      .set({status: 'void'})
      .where('venueId', '=', actor.venue.id)
      .where('id', '=', id)
      .execute();
    await recordActivity(trx, actor, {kind: 'void', ticketId: id, eventName});
  });
