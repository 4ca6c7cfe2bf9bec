import type {GeneratedAlways} from 'kysely';
import type {Timestamp, VenueRow} from './columns';

export type CustomerTables = {
  customers: VenueRow & {
    name: string;
    phone: string | null;
    searchText: string;
    visits: GeneratedAlways<number>;
    firstVisit: GeneratedAlways<string | null>;
    lastVisit: GeneratedAlways<string | null>;
    spendCents: GeneratedAlways<number>;
    erasedAt: Timestamp | null;
  };
  customerMarks: {
    venueId: string;
    customerId: string;
    kind: 'banned' | 'vip';
    reason: string;
    lastNight: string | null;
  };
};
