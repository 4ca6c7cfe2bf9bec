import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigationState, useRoute} from '@react-navigation/native';
import {can} from '@ropeline/core/permissions';
import Armchair from 'lucide-react-native/icons/armchair';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../../components/Text';
import {themedStyles, usePalette} from '../../../constants/palette';
import {useMember} from '../../../store/hooks';
import {useLayout} from '../../../utils/useLayout';
import {GaTab} from '../ga/GaTab';
import {GuestsTab} from '../lists/GuestsTab';
import {ReservationsTab} from '../lists/ReservationsTab';
import {ScanTab} from '../scan/ScanTab';

export const DOOR_TABS = [
  {name: 'scan', component: ScanTab, Icon: ScanLine, needs: 'door.scan'},
  {
    name: 'guests',
    component: GuestsTab,
    Icon: ClipboardList,
    needs: 'door.open',
  },
  {
    name: 'reservations',
    component: ReservationsTab,
    Icon: Armchair,
    needs: 'door.open',
  },
  {name: 'ga', component: GaTab, Icon: Users, needs: 'door.count'},
] as const;

export type DoorTab = 'scan' | 'guests' | 'reservations' | 'ga';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 64;

/** A tab out of sight is not drawn, so that a scan never waits for a list. */
const WhileSelected = ({children}: PropsWithChildren) => {
  const {key} = useRoute();
  const selected = useNavigationState(({routes, index}) => routes[index]?.key);
  return selected === key && children;
};

type Props = {first?: DoorTab};

export const DoorTabs = ({first}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accent, secondary} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const {split} = useLayout();
  const {role} = useMember();
  const tabs = DOOR_TABS.filter(({needs}) => can(role, needs));

  return (
    <Tab.Navigator
      initialRouteName={tabs.find(({name}) => name === first)?.name}
      backBehavior="none"
      screenLayout={({children}) => <WhileSelected>{children}</WhileSelected>}
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: secondary,
        tabBarStyle: [styles.bar, {height: BAR_HEIGHT + bottom}],
        tabBarIconStyle: !split && styles.icon,
        tabBarLabelPosition: split ? 'beside-icon' : 'below-icon',
        tabBarLabel: ({color, children}) => (
          <Text
            variant={split ? 'strong' : 'caption'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[{color}, split && styles.besideIcon]}>
            {children}
          </Text>
        ),
      }}>
      {tabs.map(({name, component, Icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`door.tabs.${name}`),
            tabBarIcon: ({color, focused}) => (
              <Icon size={24} color={color} strokeWidth={focused ? 2.75 : 2} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const useStyles = themedStyles(palette => ({
  scene: {backgroundColor: palette.page},
  bar: {borderColor: palette.line, backgroundColor: palette.panel},
  icon: {marginTop: 4},
  besideIcon: {marginLeft: 8},
}));
