import Armchair from 'lucide-react-native/icons/armchair';
import type {AreaScreens} from '../../navigation/declarations';
import {TablesScreen} from './TablesScreen';

export type TablesParams = {Tables: undefined};

export const tablesScreens: AreaScreens<TablesParams> = {
  Tables: {
    component: TablesScreen,
    path: 'settings/tables',
    title: 'tables.title',
    permission: 'setup.manage',
    listed: {
      in: 'venueSettings',
      icon: Armchair,
      order: 30,
      label: 'tables.menu',
      hint: 'tables.hint',
    },
  },
};
