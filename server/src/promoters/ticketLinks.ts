import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {eventPath} from '../checkout/links';
import type {Services} from '../services';
import {isEarning} from './earnings';

export const ticketLinks = async (
  {db, publicUrl}: Services,
  {venue, now}: Actor,
  promoterId: string,
) => {
  const events = await db
    .selectFrom('events')
    .select(['id as eventId', 'name as eventName', 'night'])
    .select(
      sql<number>`(select count(*) from tickets t
        where event_id = events.id and promoter_member_id = ${promoterId} and ${isEarning})`.as(
        'sold',
      ),
    )
    .where('venueId', '=', venue.id)
    .where('status', '=', 'on_sale')
    .where('endsAt', '>', now.toISOString())
    .orderBy('startsAt')
    .execute();
  return events.map(event => ({
    ...event,
    url: publicUrl + eventPath(event.eventId, promoterId),
  }));
};
