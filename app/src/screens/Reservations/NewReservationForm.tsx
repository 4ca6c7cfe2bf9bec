import {
  RESERVATION_DEFAULTS,
  reservationFields,
} from '@ropeline/core/contract/reservations';
import {MINUTE_MS} from '@ropeline/core/nights';
import {suggestedTime} from '@ropeline/core/reservations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useAddReservationMutation} from '../../api/reservations';
import {FormScreen} from '../../components/form/FormScreen';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useNightParam} from '../../navigation/useNightParam';
import {useNow} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {BookingFields} from './BookingFields';
import {useLeaveSaved} from './useLeaveSaved';

type Props = {tableId?: string};

export const NewReservationForm = ({tableId}: Props) => {
  const {t} = useTranslation();
  const leaveSaved = useLeaveSaved();
  const [night] = useNightParam();
  const time = suggestedTime(night, useNow(MINUTE_MS), useVenue());
  const [localId] = useState(() => uuid());
  const [addReservation] = useAddReservationMutation();
  const form = useSchemaForm({
    schema: reservationFields,
    defaults: {
      ...RESERVATION_DEFAULTS,
      name: '',
      night,
      time,
      tableId: tableId ?? null,
    },
    onSubmit: async fields =>
      leaveSaved(await addReservation({body: {...fields, localId}}).unwrap()),
  });

  return (
    <FormScreen
      form={form}
      title={t('reservations.editor.addTitle')}
      submitLabel={t('reservations.editor.submit')}>
      <BookingFields form={form} />
    </FormScreen>
  );
};
