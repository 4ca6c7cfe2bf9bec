import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {officePalette} from '../constants/theme';
import {useKeptApprovals} from '../screens/Payments/keptApprovals';
import {useAppSelector} from '../store/hooks';
import {selectMembership, type Session} from '../store/sessionSlice';
import {TAB_NAMES, type NamedScreen} from './declarations';
import {EntriesContext, entriesFor, homeOf} from './entries';
import {Scene} from './Scene';
import {memberScreens, signedOutScreens, venueChoiceScreens} from './screens';
import {linking} from './linking';
import {Tabs} from './Tabs';
import {useAccessNotice} from './useAccessNotice';
import {WindowFrame} from './WindowFrame';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: officePalette.accent,
    background: officePalette.page,
  },
};

const venueStack: NamedScreen[] = [
  {name: 'Tabs', component: Tabs, path: '', title: 'navigation.main'},
  ...memberScreens.filter(({name}) => !TAB_NAMES.includes(name)),
];

const startingAt = (first: string, screens: NamedScreen[]) =>
  sortBy(screens, [({name}) => name !== first]);

/** A stack opens at its first screen, also when its screens are replaced. */
const stackFor = ({serverUrl, token, memberships}: Session, home?: string) => {
  if (!token)
    return startingAt(serverUrl ? 'SignIn' : 'ServerAddress', signedOutScreens);
  if (!home)
    return startingAt(
      memberships.length ? 'VenuePicker' : 'CreateVenue',
      venueChoiceScreens,
    );
  return startingAt(home, venueStack);
};

export const Navigation = () => {
  const {t} = useTranslation();
  useAccessNotice();
  useKeptApprovals();
  const session = useAppSelector(state => state.session);
  const role = useAppSelector(selectMembership)?.member.role;
  const entries = useMemo(
    () => (role ? entriesFor(memberScreens, role) : []),
    [role],
  );
  const screens = stackFor(session, role && homeOf(role, entries));
  const identity = [
    session.serverUrl,
    session.user?.id,
    session.venueId,
    role,
  ].join();

  return (
    <EntriesContext value={entries}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{
          formatter: options =>
            options?.title
              ? t('navigation.documentTitle', {screen: options.title})
              : t('common.appName'),
        }}>
        <Stack.Navigator
          screenOptions={{headerShown: false}}
          layout={({state, children}) => (
            <WindowFrame state={state} inVenue={role !== undefined}>
              {children}
            </WindowFrame>
          )}>
          {screens.map(screen => (
            <Stack.Screen
              key={screen.name}
              navigationKey={identity}
              name={screen.name}
              component={screen.component}
              options={{title: t(screen.title)}}
              layout={({children}) => <Scene screen={screen}>{children}</Scene>}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </EntriesContext>
  );
};
