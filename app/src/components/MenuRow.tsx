import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** May hold a button only when the row itself is not one. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export const MenuRow = ({label, detail, icon, trailing, onPress}: Props) => {
  const styles = useStyles();
  const {secondary} = usePalette();
  const content = (
    <>
      {icon && <IconBadge icon={icon} />}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <ChevronRight size={20} color={secondary} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: palette.control + 4,
    paddingVertical: 12,
  },
  words: {flex: 1},
}));
