import type {Reservation} from '@ropeline/core/contract/reservations';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../store/useFormat';

/** "23:00–01:00", or "23:00 until closing". */
export const useHoldText = () => {
  const {t} = useTranslation();
  const format = useFormat();
  return ({time: from, holdMinutes, endsAt}: Reservation) =>
    holdMinutes === null
      ? t('reservations.heldToClose', {from})
      : t('common.hours', {from, to: format.time(endsAt)});
};
