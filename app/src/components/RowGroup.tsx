import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius, shadow} from '../constants/theme';

type Props = {children: ReactNode};

/** A card of `MenuRow`s or `DetailRow`s, with a line between them. */
export const RowGroup = ({children}: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  group: {
    paddingHorizontal: 16,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
  divided: {borderTopWidth: 1, borderTopColor: palette.line},
}));
