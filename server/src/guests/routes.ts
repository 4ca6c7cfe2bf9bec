import type {Feature} from '../services';

export const guests: Feature = () => {};
