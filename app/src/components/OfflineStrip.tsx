import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../constants/palette';
import {useOnline} from '../store/hooks';
import {Chip} from './Chip';

export const OfflineStrip = () => {
  const {t} = useTranslation();
  const online = useOnline();
  const {dark} = usePalette();
  // The door keeps working offline, and has a banner of its own.
  if (online || dark) return null;
  return (
    <View role="status" style={styles.strip}>
      <Chip tone="amber" icon={CloudOff} label={t('errors.offlineStrip')} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {alignItems: 'center', paddingTop: 8},
});
