import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type {AreaScreens} from '../../navigation/declarations';
import {AccountScreen} from './AccountScreen';
import {EditVenueScreen} from './EditVenueScreen';
import {MoreScreen} from './MoreScreen';
import {SettingsMenuScreen} from './SettingsMenuScreen';

export type SettingsParams = {
  More: undefined;
  Settings: undefined;
  EditVenue: undefined;
  Account: undefined;
};

export const settingsScreens: AreaScreens<SettingsParams> = {
  More: {
    component: MoreScreen,
    path: 'more',
    title: 'navigation.more',
    listed: {in: 'tabs', icon: Menu, order: 60},
  },
  Settings: {
    component: SettingsMenuScreen,
    path: 'settings',
    title: 'settings.title',
    listed: {in: 'setup', icon: Settings, order: 90, hint: 'settings.hint'},
  },
  EditVenue: {
    component: EditVenueScreen,
    path: 'settings/venue',
    title: 'settings.venue.title',
    permission: 'venue.edit',
    listed: {
      in: 'venueSettings',
      icon: Store,
      order: 10,
      hint: 'settings.venue.hint',
    },
  },
  Account: {
    component: AccountScreen,
    path: 'settings/account',
    title: 'settings.account.title',
    listed: {
      in: 'ownSettings',
      icon: UserRound,
      order: 10,
      hint: 'settings.account.hint',
    },
  },
};
