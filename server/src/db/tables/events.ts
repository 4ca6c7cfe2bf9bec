import type {EventStatus, TicketStatus} from '@ropeline/core/contract/enums';
import type {ColumnType, Generated, GeneratedAlways} from 'kysely';
import type {StampedRow, Timestamp, VenueRow} from './columns';

export type EventTables = {
  events: VenueRow & {
    name: string;
    searchText: Generated<string>;
    description: Generated<string>;
    night: string;
    startsAt: Timestamp;
    endsAt: Timestamp;
    status: Generated<EventStatus>;
  };
  ticketTypes: VenueRow & {
    eventId: string;
    name: string;
    position: Generated<number>;
    priceCents: number;
    quantity: number;
    soldCount: GeneratedAlways<number>;
    saleStart: Timestamp | null;
    saleEnd: Timestamp | null;
    removed: Generated<boolean>;
  };
  ticketHolds: {
    venueId: string;
    holderId: string;
    ticketTypeId: string;
    quantity: number;
    expiresAt: ColumnType<string, Date | undefined, Date>;
  };
  tickets: StampedRow & {
    eventId: string;
    origin: 'presale' | 'walkup' | 'comp' | 'import';
    ticketTypeId: string | null;
    importedType: string | null;
    code: string;
    codeHash: string;
    buyerName: string;
    buyerPhone: string | null;
    buyerEmail: string | null;
    searchText: string;
    customerId: string | null;
    status: Generated<TicketStatus>;
    checkedInAt: Timestamp | null;
    checkedInBy: string | null;
    paymentRef: string | null;
    saleId: string | null;
    orderId: string | null;
    promoterMemberId: string | null;
    createdAt: Timestamp;
    takesStock: GeneratedAlways<boolean>;
  };
  ticketTallies: {
    venueId: string;
    eventId: string;
    ticketTypeId: string | null;
    sold: GeneratedAlways<number>;
    comps: GeneratedAlways<number>;
    scanned: GeneratedAlways<number>;
    refunded: GeneratedAlways<number>;
    revenueCents: GeneratedAlways<number>;
  };
};
