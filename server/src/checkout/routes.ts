import type {Feature} from '../services';

export const checkout: Feature = () => {};
