import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../constants/palette';
import {GUTTER, radius} from '../constants/theme';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Lines the title up with the content below. */
  columnStyle: StyleProp<ViewStyle>;
};

export const BandHeader = ({title, subtitle, actions, columnStyle}: Props) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.band, {paddingTop: top}]}>
      <Inline gap={8} style={[columnStyle, styles.row]}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            tone="onAccent"
            numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="onAccent" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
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
