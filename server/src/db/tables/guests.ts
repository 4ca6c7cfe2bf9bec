import type {Generated, GeneratedAlways} from 'kysely';
import type {StampedRow, Timestamp} from './columns';

export type GuestTables = {
  guestEntries: StampedRow & {
    night: string | null;
    allTime: GeneratedAlways<boolean>;
    customerId: string;
    name: string;
    phone: string | null;
    searchText: string;
    partySize: number;
    promoterMemberId: string | null;
    comp: Generated<boolean>;
    compUntil: string | null;
    note: Generated<string>;
    createdAt: Timestamp;
    removedAt: Timestamp | null;
  };
  guestTotals: {
    venueId: string;
    night: string | null;
    promoterMemberId: string | null;
    parties: GeneratedAlways<number>;
    people: GeneratedAlways<number>;
    comps: GeneratedAlways<number>;
  };
  checkIns: {promoterMemberId: Generated<string | null>};
  promoterAllowances: {
    venueId: string;
    memberId: string;
    maxHeads: number;
    maxComps: number;
    closingTime: string | null;
  };
  promoterRates: {
    venueId: string;
    memberId: string;
    fromNight: string;
    perArrivalCents: number;
    perTicketCents: number;
  };
};
