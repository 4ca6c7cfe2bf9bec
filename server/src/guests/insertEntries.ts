import {randomUUID} from 'node:crypto';
import type {EntryFields} from '@ropeline/core/contract/guests';
import {headsOf, type Heads} from '@ropeline/core/promoters';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {matchCustomers} from '../customers/matchCustomers';
import {insertRows} from '../db/bulk';
import type {Db} from '../db/database';
import {assertWithinAllowance, creditedPromoter} from '../promoters/allowance';

type List = {night: string | null; promoterMemberId?: string | null};
type Party = Omit<EntryFields, keyof List | 'allTime'> & {id?: string};

/** Checks and logs heads that join a night's list. Call it under the venue lock. */
export const claimHeads = async (
  trx: Db,
  actor: Actor,
  night: string | null,
  added: Heads,
) => {
  await assertWithinAllowance(trx, actor, night, added);
  if (added.comps > 0)
    await recordActivity(trx, actor, {
      kind: 'comp_guests',
      night,
      count: added.comps,
    });
};

/** Call it under the venue lock. */
export const insertEntries = async (
  trx: Db,
  actor: Actor,
  list: List,
  parties: Party[],
) => {
  const promoterMemberId = await creditedPromoter(
    trx,
    actor,
    list.promoterMemberId,
  );
  if (parties.length === 0) return;
  await claimHeads(trx, actor, list.night, headsOf(parties));
  const matched = await matchCustomers(trx, actor.venue.id, parties);
  await insertRows(
    'guestEntries',
    actor.venue.id,
    matched.map(party => ({
      ...party,
      id: party.id ?? randomUUID(),
      night: list.night,
      promoterMemberId,
      compUntil: party.comp ? party.compUntil : null,
      createdAt: actor.now,
    })),
  ).execute(trx);
};
