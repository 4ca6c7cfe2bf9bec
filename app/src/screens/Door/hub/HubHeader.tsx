import {StackActions, useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {GUTTER} from '../../../constants/theme';
import {useGo} from '../../../navigation/useGo';
import {useMember} from '../../../store/hooks';
import {useLayout} from '../../../utils/useLayout';
import {QueueBanner} from '../queue/QueueBanner';
import {useIsOffline} from '../queue/useIsOffline';

type Props = {onOpenQueue: () => void; children: ReactNode};

export const HubHeader = ({onOpenQueue, children}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const {split} = useLayout();
  const {role} = useMember();
  const isOffline = useIsOffline();
  const banner = <QueueBanner onPress={onOpenQueue} />;
  // The hub may be the stack's first screen, and must not stay open beneath.
  const openMore = () =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'More'}));

  return (
    <View style={[styles.header, {paddingTop: top + 12}]}>
      <Inline gap={split ? 12 : 0}>
        <View style={styles.title}>{children}</View>
        {split && banner}
        {!isOffline && (
          <IconButton
            icon={CloudCheck}
            variant="quiet"
            label={t('queue.title')}
            onPress={onOpenQueue}
          />
        )}
        {role === 'door' ? (
          <IconButton
            icon={Menu}
            label={t('navigation.more')}
            onPress={openMore}
          />
        ) : (
          <IconButton
            icon={LayoutDashboard}
            label={t('door.toOffice')}
            onPress={go.back}
          />
        )}
      </Inline>
      {!split && banner}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12},
  title: {flex: 1},
});
