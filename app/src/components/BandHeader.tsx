import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../constants/palette';
import {GUTTER, radius} from '../constants/theme';
import {useAppSelector} from '../store/hooks';
import {selectMembership} from '../store/sessionSlice';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {
  title: string;
  /** Left out, the venue's name. */
  subtitle?: string;
  actions?: ReactNode;
};

export const BandHeader = ({title, subtitle, actions}: Props) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const venue = useAppSelector(selectMembership)?.venue;
  return (
    <View style={[styles.band, {paddingTop: top}]}>
      <Inline gap={8} style={styles.row}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            tone="onAccent"
            numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="onAccent" numberOfLines={1}>
            {subtitle ?? venue?.name}
          </Text>
        </View>
        {actions}
      </Inline>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  band: {
    backgroundColor: palette.accent,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: {minHeight: 80, paddingHorizontal: GUTTER, paddingVertical: 12},
  titles: {flex: 1},
}));
