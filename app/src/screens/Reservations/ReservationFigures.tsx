import {useTranslation} from 'react-i18next';
import {Figures} from '../../components/Figures';
import {useFormat} from '../../store/useFormat';

type Props = {
  totals?: Record<'count' | 'covers' | 'seated' | 'minSpendCents', number>;
};

/** A night's snapshot in one row. */
export const ReservationFigures = ({totals}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const none = t('common.noFigure');
  return (
    <Figures
      figures={[
        [t('reservations.snapshot.booked'), totals?.count ?? none],
        [t('reservations.snapshot.covers'), totals?.covers ?? none],
        [t('reservations.snapshot.seated'), totals?.seated ?? none],
        [
          t('reservations.snapshot.minSpendShort'),
          totals ? format.money(totals.minSpendCents) : none,
        ],
      ]}
    />
  );
};
