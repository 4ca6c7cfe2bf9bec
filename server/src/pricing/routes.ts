import type {Feature} from '../services';

export const pricing: Feature = () => {};
