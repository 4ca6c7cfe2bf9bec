import type {CustomerMark} from '@ropeline/core/contract/customers';
import {nightOf} from '@ropeline/core/nights';
import {sql, type Expression} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {found, invalid} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

type Night = string | Expression<string>;

/** SQL for the marks in force on a night, their last one included. */
export const marksInForce = (venueId: string, night: Night) => sql`
  customer_marks m
  where m.venue_id = ${venueId} and (m.last_night is null or m.last_night >= ${night})`;

/** SQL for the mark of the customer whose id is in a column. */
export const markOn = (venueId: string, customerColumn: string, night: Night) =>
  sql<CustomerMark | null>`(
    select json_build_object('kind', m.kind, 'reason', m.reason, 'lastNight', m.last_night)
    from ${marksInForce(venueId, night)} and m.customer_id = ${sql.ref(customerColumn)})`;

export const deleteMark = (trx: Db, venueId: string, customerId: string) =>
  trx
    .deleteFrom('customerMarks')
    .where('venueId', '=', venueId)
    .where('customerId', '=', customerId)
    .execute();

/** A customer has at most one mark. Null removes it. */
export const setMark = (
  services: Services,
  {venue, now}: Actor,
  customerId: string,
  mark: CustomerMark | null,
) =>
  changeVenue(services, venue.id, async trx => {
    found(
      await trx
        .selectFrom('customers')
        .select('id')
        .where('venueId', '=', venue.id)
        .where('id', '=', customerId)
        .where('erasedAt', 'is', null)
        .executeTakeFirst(),
    );
    if (mark?.lastNight && mark.lastNight < nightOf(now, venue))
      throw invalid({lastNight: 'nightPassed'});

    await deleteMark(trx, venue.id, customerId);
    if (mark)
      await trx
        .insertInto('customerMarks')
        .values({...mark, venueId: venue.id, customerId})
        .execute();
  });
