import type {Audience, PromotionKind} from '@ropeline/core/contract/enums';
import type {Generated, GeneratedAlways} from 'kysely';
import type {VenueRow} from './columns';

export type PricingTables = {
  coverSchedules: VenueRow & {
    daysOfWeek: number[];
    specificDate: string | null;
    fromTime: string;
    toTime: string;
    priceMenCents: number;
    priceWomenCents: number;
    appliesTo: Audience;
  };
  promotions: VenueRow & {
    name: string;
    kind: PromotionKind;
    value: number;
    validFrom: string;
    validTo: string;
    maxUses: number | null;
    uses: GeneratedAlways<number>;
    retired: Generated<boolean>;
  };
};
