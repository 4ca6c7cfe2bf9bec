import type {AreaScreens} from '../../navigation/declarations';

export type GuestsParams = {Guests: {night?: string} | undefined};

export const guestsScreens: Partial<AreaScreens<GuestsParams>> = {};
