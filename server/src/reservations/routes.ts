import type {Feature} from '../services';

export const reservations: Feature = () => {};
