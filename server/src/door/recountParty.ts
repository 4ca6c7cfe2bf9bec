import {recount, type PartyKey} from '@ropeline/core/door/checkIns';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {readBook} from './readBook';
import {writeBook} from './writeBook';

/** Gives a party's new places to heads that came in beyond its old size. Needs the venue lock. */
export const recountParty = async (trx: Db, actor: Actor, party: PartyKey) => {
  const {book} = await readBook(trx, actor, [{refIds: [party.refId]}]);
  recount(book, party);
  await writeBook(trx, book);
};
