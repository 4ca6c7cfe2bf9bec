import type {Feature} from '../services';

export const refunds: Feature = () => {};
