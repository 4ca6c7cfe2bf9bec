import type {AreaScreens} from '../../navigation/declarations';

export type FlagsParams = Record<never, never>;

export const flagsScreens: AreaScreens<FlagsParams> = {};
