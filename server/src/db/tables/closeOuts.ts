import type {CashFigures} from '@ropeline/core/contract/closeOuts';
import type {GeneratedAlways} from 'kysely';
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
      seq: GeneratedAlways<number>;
      saleIds: string[];
      refundedSaleIds: string[];
      note: string;
      signedBy: string;
      signedAt: Timestamp;
    };
};
