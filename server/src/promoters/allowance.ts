import {toMillis} from '@ropeline/core/nights';
import {allowanceOn, overrunOf, type Heads} from '@ropeline/core/promoters';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, forbidden} from '../http/errors';
import {ownPromoterId, readPromoter} from './terms';

/** All-time entries are the venue's choice, and use up no allowance. */
export const ownAllowance = async (db: Db, actor: Actor, night: string) => {
  const terms = await readPromoter(db, actor, actor.member.id);
  const listed = await db
    .selectFrom('guestTotals')
    .select(['people', 'comps'])
    .where('venueId', '=', actor.venue.id)
    .where('night', '=', night)
    .where('promoterMemberId', '=', actor.member.id)
    .executeTakeFirst();
  return allowanceOn(
    night,
    terms,
    listed ?? {people: 0, comps: 0},
    actor.venue,
  );
};

/** Holds a promoter to their terms, and nobody else. Call it under the venue lock. */
export const assertWithinAllowance = async (
  trx: Db,
  actor: Actor,
  night: string | null,
  added: Heads,
) => {
  if (!ownPromoterId(actor)) return;
  if (night === null)
    throw forbidden('Only the venue can change its all-time list.');

  const allowance = await ownAllowance(trx, actor, night);
  if (toMillis(actor.now) >= toMillis(allowance.closesAt))
    throw conflict(
      'list_closed',
      'Your list for that night has closed. Ask the venue to change it.',
    );
  const overrun = overrunOf(allowance, added);
  const left = {
    heads: `${allowance.headsLeft} of your ${allowance.maxHeads} places`,
    comps: `${allowance.compsLeft} of your ${allowance.maxComps} comps`,
  };
  if (overrun)
    throw conflict(
      'over_allowance',
      `You have ${left[overrun]} left for that night.`,
    );
};

/** Whose list an entry goes on. A promoter's always goes on their own. */
export const creditedPromoter = async (
  db: Db,
  actor: Actor,
  wantedId: string | null | undefined,
) =>
  wantedId
    ? (await readPromoter(db, actor, wantedId)).id
    : (ownPromoterId(actor) ?? null);
