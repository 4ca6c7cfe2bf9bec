import type {Feature} from '../services';

export const flags: Feature = () => {};
