import Printer from 'lucide-react-native/icons/printer';
import type {AreaScreens} from '../../navigation/declarations';
import {PrintersScreen} from './PrintersScreen';

export type PrintersParams = {Printers: undefined};

export const printersScreens: AreaScreens<PrintersParams> = {
  Printers: {
    component: PrintersScreen,
    path: 'settings/printers',
    title: 'printers.title',
    permission: 'door.charge',
    listed: {
      in: 'ownSettings',
      icon: Printer,
      order: 20,
      hint: 'printers.hint',
    },
  },
};
