import type {SaleKind} from '@ropeline/core/contract/enums';
import type {Tender} from '@ropeline/core/contract/reports';
import type {GeneratedAlways} from 'kysely';

type NightlySums<Sum extends string> = {
  venueId: string;
  night: string;
} & Record<Sum, GeneratedAlways<number>>;

export type ReportTables = {
  saleTotals: NightlySums<
    'sales' | 'heads' | 'men' | 'women' | 'amountCents' | 'discountCents'
  > & {
    kind: SaleKind;
    status: 'paid' | 'refunded';
    tender: Tender;
    memberId: string | null;
    promotionId: string | null;
  };
  doorTotals: NightlySums<
    'ticket' | 'guestList' | 'reservation' | 'ga' | 'men' | 'women'
  > & {memberId: string};
  doorMinutes: NightlySums<'arrivals' | 'passages'> & {minute: number};
};
