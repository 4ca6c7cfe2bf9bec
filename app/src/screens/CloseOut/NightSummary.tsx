import {allCashTaken} from '@ropeline/core/closeOuts';
import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormat} from '../../store/useFormat';

type Props = {drawers: Drawer[]};

export const NightSummary = ({drawers}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const signed = drawers.filter(({signOff}) => signOff).length;
  const progress = t('closeOut.summary.signed', {
    signed,
    total: drawers.length,
  });

  return (
    <Card tinted>
      <View>
        <Text variant="small">{t('closeOut.summary.title')}</Text>
        <Text variant="display" figures>
          {format.money(sumBy(drawers, allCashTaken))}
        </Text>
      </View>
      <Stack gap={8}>
        <ProgressBar label={progress} value={signed} max={drawers.length} />
        <Text variant="caption" tone="secondary" figures>
          {progress}
        </Text>
      </Stack>
    </Card>
  );
};
