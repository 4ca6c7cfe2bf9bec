import type {AreaScreens} from '../../navigation/declarations';

export type PricingParams = Record<never, never>;

export const pricingScreens: AreaScreens<PricingParams> = {};
