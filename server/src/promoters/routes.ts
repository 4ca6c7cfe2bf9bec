import type {Feature} from '../services';

export const promoters: Feature = () => {};
