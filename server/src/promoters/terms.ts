import type {Promoter, PromoterTerms} from '@ropeline/core/contract/promoters';
import {nightOf} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {STARTING_TERMS} from '@ropeline/core/promoters';
import {isNotNil, pickBy} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import type {Db} from '../db/database';
import {found, notFound} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

/** Set for a member who may reach only their own list and earnings. */
export const ownPromoterId = ({member}: Actor) =>
  can(member.role, 'promoters.own') ? member.id : undefined;

export const readPromoter = async (
  db: Db,
  actor: Actor,
  id: string,
): Promise<Promoter> => {
  if (id !== (ownPromoterId(actor) ?? id)) throw notFound();
  const {displayName, ...terms} = found(
    await db
      .selectFrom('members as m')
      .leftJoin('promoterAllowances as a', join =>
        join
          .onRef('a.venueId', '=', 'm.venueId')
          .onRef('a.memberId', '=', 'm.id'),
      )
      .leftJoin('promoterRates as r', join =>
        join
          .onRef('r.venueId', '=', 'm.venueId')
          .onRef('r.memberId', '=', 'm.id'),
      )
      .select(['displayName', 'maxHeads', 'maxComps', 'closingTime'])
      .select(['perArrivalCents', 'perTicketCents'])
      .where('m.venueId', '=', actor.venue.id)
      .where('m.id', '=', id)
      .where('role', '=', 'promoter')
      .orderBy('fromNight', 'desc')
      .limit(1)
      .executeTakeFirst(),
  );
  return {
    id,
    displayName,
    ...STARTING_TERMS,
    ...(pickBy(terms, isNotNil) as Partial<PromoterTerms>),
  };
};

export const setTerms = (
  services: Services,
  actor: Actor,
  memberId: string,
  terms: PromoterTerms,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const before = await readPromoter(trx, actor, memberId);
    const {perArrivalCents, perTicketCents, ...allowance} = terms;
    const venueId = actor.venue.id;
    await trx
      .insertInto('promoterAllowances')
      .values({venueId, memberId, ...allowance})
      .onConflict(row =>
        row.columns(['venueId', 'memberId']).doUpdateSet(allowance),
      )
      .execute();

    if (
      perArrivalCents !== before.perArrivalCents ||
      perTicketCents !== before.perTicketCents
    ) {
      const rates = {perArrivalCents, perTicketCents};
      const fromNight = nightOf(actor.now, actor.venue);
      await trx
        .insertInto('promoterRates')
        .values({venueId, memberId, fromNight, ...rates})
        .onConflict(row =>
          row.columns(['venueId', 'memberId', 'fromNight']).doUpdateSet(rates),
        )
        .execute();
      await recordActivity(trx, actor, {
        kind: 'promoter_rate',
        memberName: before.displayName,
        ...rates,
      });
    }
    return {...before, ...terms};
  });
