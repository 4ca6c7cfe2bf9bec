import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {EditButton} from './EditButton';
import {LiveReservation} from './LiveReservation';

export const ReservationScreen = ({route}: RouteProps<'Reservation'>) => {
  const {t} = useTranslation();
  const {id} = route.params;
  return (
    <Screen
      title={t('reservations.detail.title')}
      actions={<EditButton id={id} />}>
      <LiveReservation id={id} />
    </Screen>
  );
};
