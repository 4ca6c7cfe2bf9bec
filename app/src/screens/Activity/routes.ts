import ScrollText from 'lucide-react-native/icons/scroll-text';
import type {AreaScreens} from '../../navigation/declarations';
import {ActivityScreen} from './ActivityScreen';

export type ActivityParams = {Activity: undefined};

export const activityScreens: AreaScreens<ActivityParams> = {
  Activity: {
    component: ActivityScreen,
    path: 'activity',
    title: 'activity.title',
    permission: 'reports.read',
    listed: {in: 'insight', icon: ScrollText, order: 50, hint: 'activity.hint'},
  },
};
