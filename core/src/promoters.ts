import {sumBy} from 'es-toolkit';
import type {Allowance, Earnings, PromoterTerms} from './contract/promoters';
import {instantInNight, nightEnd, type VenueClock} from './nights';

/** Until a manager sets terms, a promoter can cost the venue nothing. */
export const STARTING_TERMS: PromoterTerms = {
  maxHeads: 50,
  maxComps: 0,
  closingTime: null,
  perArrivalCents: 0,
  perTicketCents: 0,
};

export type Heads = {people: number; comps: number};

export const headsOf = (
  parties: {partySize: number; comp: boolean}[],
): Heads => ({
  people: sumBy(parties, ({partySize}) => partySize),
  comps: sumBy(parties, ({partySize, comp}) => (comp ? partySize : 0)),
});

export const allowanceOn = (
  night: string,
  {maxHeads, maxComps, closingTime}: PromoterTerms,
  listed: Heads,
  venue: VenueClock,
): Allowance => ({
  maxHeads,
  maxComps,
  closingTime,
  headsLeft: Math.max(0, maxHeads - listed.people),
  compsLeft: Math.max(0, maxComps - listed.comps),
  closesAt: (closingTime && closingTime !== venue.nightCutoff
    ? instantInNight(night, closingTime, venue)
    : nightEnd(night, venue)
  ).toISOString(),
});

/** Which part of an allowance these further heads would go beyond, if any. */
export const overrunOf = (allowance: Allowance, added: Heads) => {
  if (added.people > allowance.headsLeft) return 'heads';
  return added.comps > allowance.compsLeft ? 'comps' : null;
};

/** Once a party has arrived, a used comp could otherwise be taken back and given again. */
export const promoterMayChange = (entry: {
  allTime: boolean;
  arrivedCount: number;
}) => !entry.allTime && entry.arrivedCount === 0;

export const payoutOf = (
  night: Pick<Earnings, 'arrived' | 'tickets'> &
    Pick<PromoterTerms, 'perArrivalCents' | 'perTicketCents'>,
) =>
  night.arrived * night.perArrivalCents + night.tickets * night.perTicketCents;

export const totalEarnings = (parts: Earnings[]): Earnings => ({
  listed: sumBy(parts, part => part.listed),
  arrived: sumBy(parts, part => part.arrived),
  tickets: sumBy(parts, part => part.tickets),
  payoutCents: sumBy(parts, part => part.payoutCents),
});
