import type {AreaScreens} from '../../navigation/declarations';

export type TablesParams = Record<never, never>;

export const tablesScreens: AreaScreens<TablesParams> = {};
