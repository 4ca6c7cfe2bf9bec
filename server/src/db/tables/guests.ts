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
};
