import type {Feature} from '../services';

export const tickets: Feature = () => {};
