import ChartPie from 'lucide-react-native/icons/chart-pie';
import type {AreaScreens} from '../../navigation/declarations';
import {ReportsScreen} from './ReportsScreen';

export type ReportsParams = {Reports: {from: string; to: string} | undefined};

export const reportsScreens: AreaScreens<ReportsParams> = {
  Reports: {
    component: ReportsScreen,
    path: 'reports',
    title: 'reports.title',
    permission: 'reports.read',
    listed: {in: 'insight', icon: ChartPie, order: 10, hint: 'reports.hint'},
  },
};
