import type {Feature} from '../services';

export const door: Feature = () => {};
