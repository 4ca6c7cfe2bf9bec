import type {ReservationStatus} from '@ropeline/core/contract/enums';
import type {Generated, GeneratedAlways} from 'kysely';
import type {StampedRow, Timestamp, VenueRow} from './columns';

export type ReservationTables = {
  tables: VenueRow & {
    label: string;
    capacity: number;
    section: Generated<string>;
    retired: Generated<boolean>;
  };
  reservations: StampedRow & {
    night: string;
    time: string;
    hold: string;
    startsAt: GeneratedAlways<string>;
    endsAt: GeneratedAlways<string>;
    untilClosing: Generated<boolean>;
    customerId: string;
    name: string;
    phone: string | null;
    searchText: string;
    partySize: number;
    tableId: string | null;
    serverMemberId: string | null;
    minSpendCents: Generated<number>;
    depositCents: Generated<number>;
    status: Generated<ReservationStatus>;
    seatedFrom: 'booked' | 'confirmed' | null;
    note: Generated<string>;
    createdAt: Timestamp;
  };
};
