import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {themedStyles} from '../../../constants/palette';
import {GUTTER, radius} from '../../../constants/theme';
import {useLayout} from '../../../utils/useLayout';
import {TonightCard} from './TonightCard';

type Props = {controls?: ReactNode; children: ReactNode};

/** A tab's controls lie under the thumb, or beside it on a screen held sideways. */
export const TabFrame = ({controls, children}: Props) => {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const sideways = useLayout().split && width > height;
  return (
    <View style={[styles.fill, sideways && styles.beside]}>
      <View style={styles.fill}>{children}</View>
      {sideways ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.aside}
          contentContainerStyle={styles.asideContent}>
          <TonightCard />
          <View style={styles.controls}>{controls}</View>
        </ScrollView>
      ) : (
        controls && (
          <View style={[styles.controls, styles.sheet]}>{controls}</View>
        )
      )}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  fill: {flex: 1},
  beside: {flexDirection: 'row'},
  aside: {flexGrow: 0, width: '40%', maxWidth: 420},
  asideContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 12,
    paddingRight: GUTTER,
    paddingBottom: 12,
  },
  controls: {gap: 8},
  sheet: {
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 12,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.sheet,
  },
}));
