import type {AreaScreens} from '../../navigation/declarations';

export type SalesParams = Record<never, never>;

export const salesScreens: AreaScreens<SalesParams> = {};
