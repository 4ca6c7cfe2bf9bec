import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {contentWidth, GUTTER} from '../constants/theme';

/** Keeps a screen's or a pane's main buttons in view, under what scrolls. */
export const Footer = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  edge: {
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  buttons: {
    width: '100%',
    maxWidth: contentWidth.narrow,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
}));
