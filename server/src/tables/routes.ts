import type {Feature} from '../services';

export const tables: Feature = () => {};
