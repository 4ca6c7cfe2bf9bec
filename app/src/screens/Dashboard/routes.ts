import type {AreaScreens} from '../../navigation/declarations';

export type DashboardParams = {Dashboard: {night?: string} | undefined};

export const dashboardScreens: Partial<AreaScreens<DashboardParams>> = {};
