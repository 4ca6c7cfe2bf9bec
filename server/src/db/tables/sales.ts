import type {
  PaymentMethod,
  SaleKind,
  SaleStatus,
} from '@ropeline/core/contract/enums';
import type {Generated} from 'kysely';
import type {StampedRow, Timestamp} from './columns';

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
  };
};
