import type {SaleStatus} from '@ropeline/core/contract/enums';
import type {Sale} from '@ropeline/core/contract/sales';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../constants/theme';
import {useAppSelector} from '../../store/hooks';

type Props = {sale: Sale};

const tones: Record<SaleStatus, Tone> = {
  paid: 'green',
  pending: 'blue',
  failed: 'neutral',
  refunded: 'red',
};

export const SaleStatusChip = ({sale: {id, status, refundStatus}}: Props) => {
  const {t} = useTranslation();
  const isWaiting = useAppSelector(({door}) =>
    door.queue.some(
      ({operation, refusal}) => operation.localId === id && !refusal,
    ),
  );

  if (isWaiting) return <Chip tone="amber" label={t('sales.waiting')} />;
  return refundStatus ? (
    <Chip tone="amber" label={t(`sales.refundStatuses.${refundStatus}`)} />
  ) : (
    <Chip tone={tones[status]} label={t(`sales.statuses.${status}`)} />
  );
};
