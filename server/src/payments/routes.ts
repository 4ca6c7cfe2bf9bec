import type {Feature} from '../services';

export const payments: Feature = () => {};
