import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type {AreaScreens} from '../../navigation/declarations';
import {DashboardScreen} from './DashboardScreen';

export type DashboardParams = {Dashboard: {night?: string} | undefined};

export const dashboardScreens: AreaScreens<DashboardParams> = {
  Dashboard: {
    component: DashboardScreen,
    path: 'dashboard',
    title: 'dashboard.title',
    permission: 'reports.read',
    listed: {in: 'tabs', icon: LayoutDashboard, order: 10},
  },
};
