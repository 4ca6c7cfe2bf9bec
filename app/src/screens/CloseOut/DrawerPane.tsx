import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {ScrollView, StyleSheet} from 'react-native';
import {Footer} from '../../components/Footer';
import {contentWidth, GUTTER} from '../../constants/theme';
import {DrawerActions} from './DrawerActions';
import {DrawerDetail} from './DrawerDetail';

type Props = {drawer: Drawer};

/** A drawer beside the list, on a wide screen. */
export const DrawerPane = ({drawer}: Props) => (
  <>
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <DrawerDetail drawer={drawer} />
    </ScrollView>
    <Footer>
      <DrawerActions drawer={drawer} />
    </Footer>
  </>
);

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: contentWidth.narrow,
    alignSelf: 'center',
    gap: 20,
    padding: GUTTER,
  },
});
