import type {AreaScreens} from '../../navigation/declarations';

export type ReservationsParams = {Reservations: {night?: string} | undefined};

export const reservationsScreens: Partial<AreaScreens<ReservationsParams>> = {};
