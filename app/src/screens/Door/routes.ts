import type {AreaScreens} from '../../navigation/declarations';

export type DoorParams = {Door: undefined};

export const doorScreens: Partial<AreaScreens<DoorParams>> = {};
