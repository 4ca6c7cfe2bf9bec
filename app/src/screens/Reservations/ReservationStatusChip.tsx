import type {ReservationStatus} from '@ropeline/core/contract/enums';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../constants/theme';

type Props = {status: ReservationStatus};

const tones: Record<ReservationStatus, Tone> = {
  booked: 'amber',
  confirmed: 'blue',
  seated: 'green',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'red',
};

export const ReservationStatusChip = ({status}: Props) => {
  const {t} = useTranslation();
  return (
    <Chip tone={tones[status]} label={t(`reservations.statuses.${status}`)} />
  );
};
