import type {AreaScreens} from '../../navigation/declarations';

export type StaffParams = Record<never, never>;

export const staffScreens: AreaScreens<StaffParams> = {};
