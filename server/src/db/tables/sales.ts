import type {
  PaymentMethod,
  SaleKind,
  SaleStatus,
} from '@ropeline/core/contract/enums';
import type {RefundStatus} from '@ropeline/core/contract/refunds';
import type {OrderLine} from '@ropeline/core/orders';
import type {Generated, JSONColumnType} from 'kysely';
import type {GatewayStatus, Reader} from '../../payments/payments';
import type {StampedRow, Timestamp, VenueRow} from './columns';

type GatewayRow = VenueRow & {
  amountCents: number;
  currency: string;
  status: Generated<GatewayStatus>;
  checkAt: Timestamp;
  createdAt: Timestamp;
};

export type SaleTables = {
  sales: StampedRow & {
    night: string;
    kind: SaleKind;
    heads: number;
    men: Generated<number>;
    women: Generated<number>;
    priceMenCents: Generated<number>;
    priceWomenCents: Generated<number>;
    discountCents: Generated<number>;
    amountCents: number;
    promotionId: string | null;
    method: PaymentMethod;
    paymentRef: string | null;
    staffConfirmed: Generated<boolean>;
    status: SaleStatus;
    memberId: string | null;
    eventId: string | null;
    ticketTypeId: string | null;
    entryId: string | null;
    customerId: string | null;
    createdAt: Timestamp;
    refundedAt: Timestamp | null;
    refundedBy: string | null;
    refundNight: string | null;
    refundReason: string | null;
    refundDrawerId: string | null;
    refundStatus: RefundStatus | null;
    replacesSaleId: string | null;
  };
  paymentAccounts: {
    venueId: string;
    accountId: string;
    sealedKey: string;
    name: string;
    readers: JSONColumnType<Reader[]>;
  };
  charges: GatewayRow & {
    accountId: string;
    saleId: string | null;
    orderId: string | null;
    description: string;
    readerId: string | null;
    payUrl: string | null;
    cancelAt: Timestamp;
  };
  refunds: GatewayRow & {chargeId: string; saleId: string | null};
  eventRefunds: {
    venueId: string;
    eventId: string;
    memberId: string;
    afterSaleId: string | null;
  };
  eventCancellations: {
    venueId: string;
    eventId: string;
    afterSubmission: Generated<string>;
  };
  orders: VenueRow & {
    eventId: string;
    submission: string;
    origin: 'presale' | 'comp';
    status: 'pending' | 'issued' | 'failed' | 'returned';
    /** Written through `insertRows`, which sends it as JSON. */
    lines: OrderLine[];
    buyerName: string;
    buyerEmail: string | null;
    buyerPhone: string | null;
    customerId: string | null;
    promoterMemberId: string | null;
    networkAddress: string | null;
    heldUntil: Timestamp;
    mailDueAt: Timestamp | null;
    mailAttempts: Generated<number>;
    createdAt: Timestamp;
  };
};
