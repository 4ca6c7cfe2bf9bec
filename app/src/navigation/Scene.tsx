import {useIsFocused} from '@react-navigation/native';
import {can} from '@ropeline/core/permissions';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {InViewContext} from '../api/keptLive';
import {PaletteContext} from '../constants/palette';
import {doorPalette, officePalette} from '../constants/theme';
import {CrashBoundary} from '../screens/Problems/CrashBoundary';
import {ProblemScreen} from '../screens/Problems/ProblemScreen';
import {useAppSelector} from '../store/hooks';
import {selectMembership} from '../store/sessionSlice';
import type {Declaration} from './declarations';

type Props = {screen: Declaration; children: ReactNode};

/** Applies a screen's declaration: its palette and who may open it. */
export const Scene = ({screen: {door, permission}, children}: Props) => {
  const role = useAppSelector(selectMembership)?.member.role;
  const inView = useIsFocused();
  const palette = door ? doorPalette : officePalette;
  const allowed = !permission || (role && can(role, permission));
  return (
    <PaletteContext value={palette}>
      <View style={[styles.scene, {backgroundColor: palette.page}]}>
        <InViewContext value={inView}>
          <CrashBoundary>
            {allowed ? children : <ProblemScreen problem="forbidden" />}
          </CrashBoundary>
        </InViewContext>
      </View>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({scene: {flex: 1}});
