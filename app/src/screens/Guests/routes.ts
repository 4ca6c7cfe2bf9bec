import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {AreaScreens} from '../../navigation/declarations';
import {GuestEditorScreen} from './GuestEditorScreen';
import {NightListScreen} from './NightListScreen';

export type GuestsParams = {
  Guests: {night?: string} | undefined;
  GuestEditor: {id?: string; night?: string} | undefined;
};

export const guestsScreens: AreaScreens<GuestsParams> = {
  Guests: {
    component: NightListScreen,
    path: 'guests',
    title: 'guests.title',
    permission: 'guests.read',
    listed: {in: 'tabs', icon: ClipboardList, order: 40, label: 'guests.tab'},
  },
  GuestEditor: {
    component: GuestEditorScreen,
    path: 'guests/party',
    title: 'guests.title',
    permission: 'guests.edit',
  },
};
