import type {Feature} from '../services';

export const reports: Feature = () => {};
