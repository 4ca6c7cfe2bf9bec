import Banknote from 'lucide-react-native/icons/banknote';
import type {AreaScreens} from '../../navigation/declarations';
import {CloseOutScreen} from './CloseOutScreen';
import {DrawerScreen} from './DrawerScreen';

export type CloseOutParams = {
  CloseOut: {night?: string} | undefined;
  CashDrawer: {memberId: string; night: string};
};

export const closeOutScreens: AreaScreens<CloseOutParams> = {
  CloseOut: {
    component: CloseOutScreen,
    path: 'close-out',
    title: 'closeOut.title',
    permission: 'night.close',
    listed: {in: 'night', icon: Banknote, order: 20, hint: 'closeOut.hint'},
  },
  CashDrawer: {
    component: DrawerScreen,
    path: 'close-out/:memberId',
    title: 'closeOut.drawer',
    permission: 'night.close',
  },
};
