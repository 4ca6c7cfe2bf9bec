import ScanLine from 'lucide-react-native/icons/scan-line';
import type {AreaScreens} from '../../navigation/declarations';
import {DoorScreen} from './DoorScreen';
import {DOOR_TABS, type DoorTab} from './hub/DoorTabs';

export type DoorParams = {Door: {tab?: DoorTab} | undefined};

export const doorScreens: AreaScreens<DoorParams> = {
  Door: {
    component: DoorScreen,
    path: 'door',
    title: 'door.title',
    permission: 'door.open',
    door: true,
    nested: Object.fromEntries(DOOR_TABS.map(({name}) => [name, name])),
    listed: {in: 'tabs', icon: ScanLine, order: 30},
  },
};
