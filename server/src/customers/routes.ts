import type {Feature} from '../services';

export const customers: Feature = () => {};
