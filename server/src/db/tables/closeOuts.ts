import type {CashFigures} from '@ropeline/core/contract/closeOuts';
import type {Timestamp} from './columns';

type DrawerRow = {venueId: string; night: string; memberId: string};

export type CloseOutTables = {
  cashFloats: DrawerRow & {amountCents: number};
  cashDrops: DrawerRow & {
    id: string;
    amountCents: number;
    recordedBy: string;
    at: Timestamp;
  };
  closeOuts: DrawerRow &
    CashFigures & {
      countedCents: number;
      saleIds: string[];
      refundedSaleIds: string[];
      note: string;
      signedBy: string;
      signedAt: Timestamp;
    };
};
