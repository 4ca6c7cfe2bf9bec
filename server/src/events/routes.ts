import type {Feature} from '../services';

export const events: Feature = () => {};
