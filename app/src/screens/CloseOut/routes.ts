import type {AreaScreens} from '../../navigation/declarations';

export type CloseOutParams = Record<never, never>;

export const closeOutScreens: AreaScreens<CloseOutParams> = {};
