import type {Reservation} from '@ropeline/core/contract/reservations';
import {useTranslation} from 'react-i18next';
import {toast} from '../../components/toast';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

/** Names the night, which may not be the one that the list shows. */
export const useLeaveSaved = () => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  return ({night, time, tableLabel}: Reservation) => {
    toast.success(
      t('reservations.editor.saved'),
      joinDetails(format.night(night), time, tableLabel),
    );
    go.back();
  };
};
