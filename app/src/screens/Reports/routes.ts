import type {AreaScreens} from '../../navigation/declarations';

export type ReportsParams = Record<never, never>;

export const reportsScreens: AreaScreens<ReportsParams> = {};
