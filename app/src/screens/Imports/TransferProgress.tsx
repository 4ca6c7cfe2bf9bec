import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {ProgressBar} from '../../components/ProgressBar';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import type {Progress} from './useTransfer';

type Props = Progress & {onStop: () => void};

export const TransferProgress = ({step, share, onStop}: Props) => {
  const {t} = useTranslation();
  const {accentText} = usePalette();
  const label = t(`imports.progress.${step}`);
  return (
    <Inline gap={16}>
      <ActivityIndicator aria-hidden color={accentText} />
      <Stack gap={8} style={styles.meter}>
        <Inline spread>
          <Text variant="label">{label}</Text>
          <Text variant="small" tone="secondary" figures>
            {t('imports.progress.percent', {percent: Math.floor(share * 100)})}
          </Text>
        </Inline>
        <ProgressBar label={label} value={share} max={1} />
      </Stack>
      <Button
        variant="outlined"
        label={t('imports.progress.stop')}
        onPress={onStop}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({meter: {flex: 1}});
