import type {Feature} from '../services';

export const closeOuts: Feature = () => {};
