import type {TicketStatus} from '@ropeline/core/contract/enums';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import type {Tone} from '../../../constants/theme';

type Props = {status: TicketStatus};

const tones: Record<TicketStatus, Tone> = {
  valid: 'blue',
  checked_in: 'green',
  refunded: 'red',
  void: 'neutral',
};

export const TicketStatusChip = ({status}: Props) => {
  const {t} = useTranslation();
  return <Chip label={t(`tickets.statuses.${status}`)} tone={tones[status]} />;
};
