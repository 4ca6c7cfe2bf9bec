import type {AreaScreens} from '../../navigation/declarations';

export type CustomersParams = Record<never, never>;

export const customersScreens: AreaScreens<CustomersParams> = {};
