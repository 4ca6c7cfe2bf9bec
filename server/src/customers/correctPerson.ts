import {searchTextOf} from '@ropeline/core/search';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {dropUnusedCustomers} from './dropUnused';
import {matchCustomer} from './matchCustomers';

type Person = {name: string; phone: string | null};
type Party = Person & {id: string; venueId: string; customerId: string};

/** A customer with no number has only this one party, so it follows the edit. */
const correctInPlace = async (
  trx: Db,
  venueId: string,
  customerId: string,
  details: Person & {searchText: string},
) => {
  const {numUpdatedRows} = await trx
    .updateTable('customers')
    .set(details)
    .where('venueId', '=', venueId)
    .where('id', '=', customerId)
    .where('phone', 'is', null)
    .where('erasedAt', 'is', null)
    .where(
      sql<boolean>`not exists (select from customers where venue_id = ${venueId} and phone = ${details.phone})`,
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

const moveCheckIns = async (
  trx: Db,
  venueId: string,
  refId: string,
  customerId: string,
) => {
  const ofParty = sql<boolean>`venue_id = ${venueId} and ref_id = ${refId}`;
  const checkIns = await trx
    .selectFrom('checkIns')
    .select(['id', 'count'])
    .where(ofParty)
    .execute();
  for (const {id, count} of checkIns) {
    const update = trx
      .updateTable('checkIns')
      .where(ofParty)
      .where('id', '=', id);
    // The trigger recounts only a row's present customer, so the former one goes first.
    await update.set({count: 0}).execute();
    await update.set({count, customerId}).execute();
  }
};

/** Saves a party's name and number. If they are another customer's, its visits and covers follow. */
export const correctPerson = async (
  trx: Db,
  table: 'guestEntries' | 'reservations',
  before: Party,
  {name, phone}: Person,
) => {
  if (name === before.name && phone === before.phone) return;
  const {id, venueId} = before;
  const details = {name, phone, searchText: searchTextOf(name, phone)};
  const isSameCustomer =
    (phone !== null && phone === before.phone) ||
    (await correctInPlace(trx, venueId, before.customerId, details));
  const {customerId} = isSameCustomer
    ? before
    : await matchCustomer(trx, venueId, details);
  await trx
    .updateTable(table)
    .set({...details, customerId})
    .where(({and}) => and({venueId, id}))
    .execute();
  if (isSameCustomer) return;

  await moveCheckIns(trx, venueId, id, customerId);
  await trx
    .updateTable('sales')
    .set({customerId})
    .where(({and}) =>
      and({venueId, customerId: before.customerId, entryId: id}),
    )
    .execute();
  await dropUnusedCustomers(trx, venueId, [before.customerId]);
};
