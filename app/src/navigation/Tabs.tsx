import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useMember} from '../store/hooks';
import {useLayout} from '../utils/useLayout';
import {TAB_NAMES} from './declarations';
import {homeTabOf, useEntries} from './entries';
import {Scene} from './Scene';
import {memberScreens} from './screens';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();
const tabs = memberScreens.filter(({name}) => TAB_NAMES.includes(name));

export const Tabs = () => {
  const {t} = useTranslation();
  const {rail} = useLayout();
  const home = homeTabOf(useMember().role, useEntries());
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="fullHistory"
      screenOptions={{headerShown: false}}
      tabBar={({state}) =>
        !rail && <TabBar current={state.routes[state.index]?.name} />
      }>
      {tabs.map(screen => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={{title: t(screen.title)}}
          layout={({children}) => <Scene screen={screen}>{children}</Scene>}
        />
      ))}
    </Tab.Navigator>
  );
};
