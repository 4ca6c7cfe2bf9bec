import Flag from 'lucide-react-native/icons/flag';
import type {AreaScreens} from '../../navigation/declarations';
import {FlagsScreen} from './FlagsScreen';

export type FlagsParams = {Flags: {from: string; to: string} | undefined};

export const flagsScreens: AreaScreens<FlagsParams> = {
  Flags: {
    component: FlagsScreen,
    path: 'flags',
    title: 'flags.title',
    permission: 'reports.read',
    listed: {in: 'night', icon: Flag, order: 30, hint: 'flags.hint'},
  },
};
