import {randomUUID} from 'node:crypto';
import type {NewEntry} from '@ropeline/core/contract/guests';
import {nightOf} from '@ropeline/core/nights';
import type {Actor} from '../accounts/authorize';
import {readPhone} from '../customers/matchCustomers';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {editEntry} from './editEntry';
import {insertEntries} from './insertEntries';
import {readEntry} from './readEntries';

const PLAIN_PARTY = {partySize: 1, comp: false, compUntil: null, note: ''};

export const addEntry = async (
  services: Services,
  actor: Actor,
  {localId: id = randomUUID(), ...fields}: NewEntry,
) => {
  const {venue, now} = actor;
  const {
    night = nightOf(now, venue),
    allTime,
    promoterMemberId,
    ...party
  } = fields;
  const phone = readPhone(party.phone, venue.country);
  const isNew = await changeVenue(services, venue.id, async trx => {
    const earlier = await trx
      .selectFrom('guestEntries')
      .select('id')
      .where('venueId', '=', venue.id)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!earlier)
      await insertEntries(
        trx,
        actor,
        {night: allTime ? null : night, promoterMemberId},
        [{...PLAIN_PARTY, ...party, id, phone}],
      );
    return !earlier;
  });
  // After a lost reply, the form may have been corrected before it was sent again.
  return isNew
    ? readEntry(services.db, actor, id, night)
    : editEntry(services, actor, id, fields);
};
