import type {AreaScreens} from '../../navigation/declarations';

export type EventsParams = {Events: undefined};

export const eventsScreens: Partial<AreaScreens<EventsParams>> = {};
