import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {useAppStore} from '../store/hooks';
import {TAB_NAMES} from './declarations';
import type {ScreenParams} from './screens';

type Destination<Name extends keyof ScreenParams> =
  undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];

export const openAction = (name: string, params?: object) =>
  TAB_NAMES.includes(name)
    ? CommonActions.navigate('Tabs', {screen: name, params}, {pop: true})
    : CommonActions.navigate(name, params);

/** Typed navigation that works alike from a tab, a stack screen or the door. */
export const useGo = () => {
  const navigation = useNavigation();
  const store = useAppStore();
  return useMemo(
    () => ({
      to: <Name extends keyof ScreenParams>(
        ...[name, params]: Destination<Name>
      ) => navigation.dispatch(openAction(name, params)),
      replace: <Name extends keyof ScreenParams>(
        ...[name, params]: Destination<Name>
      ) => navigation.dispatch(StackActions.replace(name, params)),
      back: () => {
        if (navigation.canGoBack()) return navigation.goBack();
        // The app was opened at this screen.
        const {token, venueId} = store.getState().session;
        const first = venueId ? 'Tabs' : token ? 'VenuePicker' : 'SignIn';
        navigation.dispatch(StackActions.replace(first));
      },
    }),
    [navigation, store],
  );
};
