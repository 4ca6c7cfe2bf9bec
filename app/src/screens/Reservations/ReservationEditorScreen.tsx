import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useReservationQuery} from '../../api/reservations';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {EditReservationForm} from './EditReservationForm';
import {NewReservationForm} from './NewReservationForm';

export const ReservationEditorScreen = ({
  route,
}: RouteProps<'ReservationEditor'>) => {
  const {t} = useTranslation();
  const {id, tableId} = route.params ?? {};
  const query = useReservationQuery(id ? {params: {id}} : skipToken);

  if (!id) return <NewReservationForm tableId={tableId} />;
  if (query.currentData)
    return <EditReservationForm key={id} reservation={query.currentData} />;
  return (
    <Screen title={t('reservations.editor.editTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
};
