import type {Feature} from '../services';

export const sales: Feature = () => {};
