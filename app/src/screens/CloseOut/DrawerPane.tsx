import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '../../constants/palette';
import {contentWidth, GUTTER} from '../../constants/theme';
import {DrawerActions} from './DrawerActions';
import {DrawerDetail} from './DrawerDetail';

type Props = {drawer: Drawer};

/** A drawer beside the list, on a wide screen. */
export const DrawerPane = ({drawer}: Props) => {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}>
        <DrawerDetail drawer={drawer} />
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.column}>
          <DrawerActions drawer={drawer} />
        </View>
      </View>
    </>
  );
};

const useStyles = themedStyles(palette => ({
  column: {
    width: '100%',
    maxWidth: contentWidth.narrow,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  content: {gap: 20, paddingVertical: GUTTER},
  footer: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
}));
