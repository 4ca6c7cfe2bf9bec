import type {AreaScreens} from '../../navigation/declarations';

export type PaymentsParams = Record<never, never>;

export const paymentsScreens: AreaScreens<PaymentsParams> = {};
