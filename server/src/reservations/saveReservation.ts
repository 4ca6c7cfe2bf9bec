import {
  RESERVATION_DEFAULTS,
  changedFields,
  type NewReservation,
  type ReservationChanges,
} from '@ropeline/core/contract/reservations';
import {holdOf} from '@ropeline/core/reservations';
import {pick} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import {correctPerson} from '../customers/correctPerson';
import {matchCustomer, readPhone} from '../customers/matchCustomers';
import {recountParty} from '../door/recountParty';
import {conflict} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {checkReservation, rangeOf, type Draft} from './checkReservation';
import {findReservation, reservationsSeenBy} from './readReservations';

const columnsOf = (draft: Draft) => ({
  ...pick(draft, [
    'night',
    'time',
    'partySize',
    'tableId',
    'serverMemberId',
    'minSpendCents',
    'depositCents',
    'status',
    'note',
  ]),
  hold: rangeOf(draft),
  untilClosing: draft.holdMinutes === null,
});

export const addReservation = (
  services: Services,
  actor: Actor,
  {localId, status = 'booked', ...typed}: NewReservation,
) => {
  const {venue, now} = actor;
  const person = {
    name: typed.name,
    phone: readPhone(typed.phone, venue.country),
  };
  const fields = {...RESERVATION_DEFAULTS, ...typed, ...person};
  const draft = {...fields, ...holdOf(fields, venue), status};

  return changeVenue(services, venue.id, async trx => {
    const earlier =
      localId &&
      (await reservationsSeenBy(trx, actor)
        .where('r.id', '=', localId)
        .executeTakeFirst());
    if (earlier) {
      if (changedFields(earlier, draft).length === 0) return earlier;
      throw conflict(
        'already_saved',
        'This reservation was saved before your last changes. Open it from the list to edit it.',
      );
    }

    await checkReservation(trx, actor, draft);
    const {id} = await trx
      .insertInto('reservations')
      .values({
        ...columnsOf(draft),
        ...(await matchCustomer(trx, venue.id, person)),
        id: localId,
        venueId: venue.id,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return findReservation(trx, actor, id);
  });
};

export const editReservation = (
  services: Services,
  actor: Actor,
  id: string,
  {version, ...changes}: ReservationChanges,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {venue} = actor;
    const before = await findReservation(trx, actor, id);
    if (before.version !== version)
      throw conflict(
        'stale',
        'Someone else has just changed this reservation. Check their changes, then try again.',
      );

    const fields = {...before, ...changes};
    const person = {
      name: fields.name,
      phone: readPhone(fields.phone, venue.country),
    };
    const draft = {...fields, ...holdOf(fields, venue)};
    await checkReservation(trx, actor, draft, before);
    await trx
      .updateTable('reservations')
      .set(columnsOf(draft))
      .where('venueId', '=', venue.id)
      .where('id', '=', id)
      .execute();
    await correctPerson(trx, 'reservations', before, person);
    if (draft.partySize > before.partySize)
      await recountParty(trx, actor, {
        source: 'reservation',
        refId: id,
        night: draft.night,
      });
    return findReservation(trx, actor, id);
  });
