import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {GUTTER} from '../constants/theme';
import {Avatar} from './Avatar';
import {Inline} from './Inline';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  name: string;
  detail?: string;
  /** In place of the round initial. */
  leading?: ReactNode;
  /** Chips under the name. */
  badges?: ReactNode;
  /** A status chip or an amount. */
  trailing?: ReactNode;
  /** Buttons. They stand beside the row's own, never inside it. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
};

/** Runs from edge to edge, with a gutter of its own. */
export const PersonRow = ({
  name,
  detail,
  leading,
  badges,
  trailing,
  actions,
  selected,
  onPress,
}: Props) => {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? <Avatar name={name} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
        {badges ? (
          <Inline wrap gap={4}>
            {badges}
          </Inline>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions}
      <View style={styles.divider} />
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: GUTTER,
  },
  selected: {backgroundColor: palette.tint},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: palette.target + 20,
    paddingVertical: 12,
    paddingLeft: GUTTER,
  },
  words: {flex: 1, gap: 2},
  trailing: {alignItems: 'flex-end', gap: 4},
  divider: {
    position: 'absolute',
    left: GUTTER + 52,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.line,
  },
}));
