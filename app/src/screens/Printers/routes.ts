import type {AreaScreens} from '../../navigation/declarations';

export type PrintersParams = Record<never, never>;

export const printersScreens: AreaScreens<PrintersParams> = {};
