import type {EntryChanges} from '@ropeline/core/contract/guests';
import {nightOf} from '@ropeline/core/nights';
import {headsOf, promoterMayChange} from '@ropeline/core/promoters';
import type {Actor} from '../accounts/authorize';
import {correctPerson} from '../customers/correctPerson';
import {readPhone} from '../customers/matchCustomers';
import type {Db} from '../db/database';
import {recountParty} from '../door/recountParty';
import {conflict} from '../http/errors';
import {assertWithinAllowance, creditedPromoter} from '../promoters/allowance';
import {ownPromoterId} from '../promoters/terms';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {claimHeads} from './insertEntries';
import {findEntry, readEntry} from './readEntries';

const hasArrived = (consequence: string) =>
  conflict('already_arrived', `This party has arrived, so ${consequence}.`);

const entryToChange = async (trx: Db, actor: Actor, id: string) => {
  const entry = await findEntry(trx, actor, id);
  await assertWithinAllowance(trx, actor, entry.night, headsOf([]));
  if (ownPromoterId(actor) && !promoterMayChange(entry))
    throw hasArrived('only the venue can change it');
  return entry;
};

const updateEntry = (trx: Db, {venue}: Actor, id: string) =>
  trx
    .updateTable('guestEntries')
    .where('venueId', '=', venue.id)
    .where('id', '=', id);

/** Tonight's arrivals follow a corrected promoter. Past nights never do. */
const changePromoter = async (
  trx: Db,
  actor: Actor,
  entry: {id: string; night: string | null},
  wanted: string | null,
) => {
  const tonight = nightOf(actor.now, actor.venue);
  const promoterMemberId = await creditedPromoter(trx, actor, wanted);
  if (entry.night !== null && entry.night < tonight)
    throw conflict(
      'night_over',
      'That night is over, so its promoter can no longer change.',
    );
  await trx
    .updateTable('checkIns')
    .set({promoterMemberId})
    .where('venueId', '=', actor.venue.id)
    .where('source', '=', 'guest_list')
    .where('refId', '=', entry.id)
    .where('night', '=', tonight)
    .execute();
  return promoterMemberId;
};

export const editEntry = async (
  services: Services,
  actor: Actor,
  id: string,
  changes: EntryChanges,
) => {
  const {venue, now} = actor;
  await changeVenue(services, venue.id, async trx => {
    const before = await entryToChange(trx, actor, id);
    const after = {...before, ...changes};
    const {name, partySize, comp, note} = after;
    const shownNight = before.night ?? nightOf(now, venue);
    const night = after.allTime ? null : (changes.night ?? shownNight);

    if (before.arrivedCount > 0 && night !== null && night !== shownNight)
      throw hasArrived('it cannot move to another night');
    if (partySize < before.arrivedCount)
      throw conflict(
        'below_arrived',
        `${before.arrivedCount} have already arrived, so the party cannot be smaller.`,
      );

    const claimed = headsOf(night === before.night ? [before] : []);
    const wanted = headsOf([after]);
    await claimHeads(trx, actor, night, {
      people: wanted.people - claimed.people,
      comps: wanted.comps - claimed.comps,
    });

    const promoterMemberId =
      after.promoterMemberId === before.promoterMemberId
        ? before.promoterMemberId
        : await changePromoter(trx, actor, before, after.promoterMemberId);
    await correctPerson(trx, 'guestEntries', before, {
      name,
      phone: readPhone(after.phone, venue.country),
    });
    await updateEntry(trx, actor, id)
      .set({
        night,
        partySize,
        promoterMemberId,
        comp,
        compUntil: comp ? after.compUntil : null,
        note,
      })
      .execute();
    if (partySize > before.partySize)
      await recountParty(trx, actor, {
        source: 'guest_list',
        refId: id,
        night: shownNight,
      });
  });
  return readEntry(services.db, actor, id, changes.night);
};

/** The row stays, since an offline door may still let the party in. */
export const removeEntry = (services: Services, actor: Actor, id: string) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {allTime, arrivedCount} = await entryToChange(trx, actor, id);
    if (!allTime && arrivedCount > 0) throw hasArrived('it stays on the list');
    await updateEntry(trx, actor, id).set({removedAt: actor.now}).execute();
  });
