import type {Allowance} from '@ropeline/core/contract/promoters';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Columns} from '../../components/Columns';
import {ProgressBar} from '../../components/ProgressBar';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';

type Props = {allowance: Allowance & {isClosed: boolean}};

export const AllowanceCard = ({allowance}: Props) => {
  const {t} = useTranslation();
  const {isClosed, closingTime, maxHeads, maxComps} = allowance;
  const title = t('promoters.allowance.title');

  if (isClosed)
    return (
      <Card
        tinted
        title={title}
        detail={t('promoters.allowance.closedMessage')}
        action={
          <Chip
            tone="red"
            icon={Lock}
            label={t('promoters.allowance.closed')}
          />
        }
      />
    );
  return (
    <Card
      tinted
      title={title}
      action={
        closingTime && (
          <Chip
            tone="amber"
            icon={Clock}
            label={t('promoters.allowance.closes', {time: closingTime})}
          />
        )
      }>
      <Columns minWidth={110} max={2}>
        <Meter
          label={t('promoters.allowance.heads')}
          left={allowance.headsLeft}
          max={maxHeads}
        />
        {maxComps > 0 && (
          <Meter
            label={t('promoters.allowance.comps')}
            left={allowance.compsLeft}
            max={maxComps}
          />
        )}
      </Columns>
    </Card>
  );
};

type MeterProps = {label: string; left: number; max: number};

const Meter = ({label, left, max}: MeterProps) => {
  const {t} = useTranslation();
  return (
    <Stack gap={4}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="strong" figures>
        {t('promoters.allowance.left', {left, max})}
      </Text>
      <ProgressBar label={label} value={left} max={max} />
    </Stack>
  );
};
