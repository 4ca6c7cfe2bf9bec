import type {Actor} from '../accounts/authorize';
import {eventPath} from '../checkout/links';
import type {Services} from '../services';

export const ticketLinks = async (
  {db, publicUrl}: Services,
  {venue, now}: Actor,
  promoterId: string,
) => {
  const events = await db
    .selectFrom('events')
    .select(['id as eventId', 'name as eventName', 'night'])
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
