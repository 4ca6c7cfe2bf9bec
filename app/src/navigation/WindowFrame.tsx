import type {NavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {doorPalette, officePalette} from '../constants/theme';
import {useLayout} from '../utils/useLayout';
import {memberScreens} from './screens';
import {SideRail} from './SideRail';

type Props = {state: NavigationState; inVenue: boolean; children: ReactNode};

/** Stands round the whole stack, so the rail stays beside inner screens too. */
export const WindowFrame = ({state, inVenue, children}: Props) => {
  const {rail} = useLayout();
  const {left, right} = useSafeAreaInsets();
  const top = state.routes[state.index];
  const atDoor = memberScreens.some(
    ({name, door}) => door && name === top?.name,
  );
  const {page} = atDoor ? doorPalette : officePalette;

  return (
    <View
      style={[
        styles.window,
        {backgroundColor: page, paddingLeft: left, paddingRight: right},
      ]}>
      <StatusBar barStyle={atDoor ? 'light-content' : 'dark-content'} />
      {rail && inVenue && !atDoor && <SideRail state={state} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
});
