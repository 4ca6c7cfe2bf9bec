import {searchTextOf} from '@ropeline/core/search';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {matchCustomer} from './matchCustomers';

type Person = {name: string; phone: string | null};
type Party = Person & {id: string; customerId: string};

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

/** The customer of a party whose name or number was edited. Its visits follow. */
export const rematchCustomer = async (
  trx: Db,
  venueId: string,
  before: Party,
  person: Person,
) => {
  const {name, phone} = person;
  const details = {name, phone, searchText: searchTextOf(name, phone)};
  const isSamePerson =
    phone === before.phone && (phone !== null || name === before.name);
  if (
    isSamePerson ||
    (await correctInPlace(trx, venueId, before.customerId, details))
  )
    return {...details, customerId: before.customerId};

  const matched = await matchCustomer(trx, venueId, {name, phone});
  await moveCheckIns(trx, venueId, before.id, matched.customerId);
  return matched;
};
