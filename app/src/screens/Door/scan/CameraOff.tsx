import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {usePalette} from '../../../constants/palette';
import {GUTTER} from '../../../constants/theme';
import {useDevice} from '../../../device/useDevice';

export type CameraProblem = 'denied' | 'missing';

type Props = {problem: CameraProblem; onRetry: () => void};

export const CameraOff = ({problem, onRetry}: Props) => {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const {openSettings} = useDevice();
  const isDenied = problem === 'denied';
  const howToAllow = openSettings ? 'deniedHint' : 'deniedInBrowser';
  const action =
    isDenied && openSettings
      ? {label: t('door.scan.openSettings'), onPress: openSettings}
      : {label: t('common.retry'), onPress: onRetry};

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.middle}>
      <CameraOffIcon size={48} color={accent} />
      <Text role="heading" aria-level={2} variant="heading" centred>
        {t(`door.scan.${problem}`)}
      </Text>
      <Text tone="secondary" centred style={styles.hint}>
        {t(`door.scan.${isDenied ? howToAllow : 'missingHint'}`)}
      </Text>
      <Button variant="outlined" {...action} style={styles.action} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: GUTTER,
  },
  hint: {maxWidth: 320},
  action: {minWidth: 200, marginTop: 4},
});
