import type {AreaScreens} from '../../navigation/declarations';

export type PromotersParams = Record<never, never>;

export const promotersScreens: AreaScreens<PromotersParams> = {};
