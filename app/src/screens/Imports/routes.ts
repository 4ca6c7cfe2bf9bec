import type {AreaScreens} from '../../navigation/declarations';

export type ImportsParams = Record<never, never>;

export const importsScreens: AreaScreens<ImportsParams> = {};
