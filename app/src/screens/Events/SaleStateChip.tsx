import type {StockState} from '@ropeline/core/eventStates';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../constants/theme';

type Props = {state: StockState};

const tones: Record<StockState, Tone> = {
  draft: 'neutral',
  on_sale: 'green',
  not_yet: 'blue',
  sold_out: 'amber',
  closed: 'amber',
  ended: 'neutral',
  cancelled: 'red',
};

export const SaleStateChip = ({state}: Props) => {
  const {t} = useTranslation();
  return <Chip label={t(`events.saleStates.${state}`)} tone={tones[state]} />;
};
