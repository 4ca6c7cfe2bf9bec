import type {Feature} from '../services';

export const activity: Feature = () => {};
