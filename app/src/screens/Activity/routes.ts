import type {AreaScreens} from '../../navigation/declarations';

export type ActivityParams = Record<never, never>;

export const activityScreens: AreaScreens<ActivityParams> = {};
