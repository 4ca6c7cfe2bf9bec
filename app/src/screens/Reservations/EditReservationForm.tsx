import {
  changedFields,
  reservationFields,
  type Reservation,
} from '@ropeline/core/contract/reservations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEditReservationMutation} from '../../api/reservations';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {useFormat} from '../../store/useFormat';
import {BookingFields} from './BookingFields';
import {useLeaveSaved} from './useLeaveSaved';

type Props = {
  /** The server's latest copy, which changes while the form is open. */
  reservation: Reservation;
};

export const EditReservationForm = ({reservation}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const leaveSaved = useLeaveSaved();
  const [editReservation, {isLoading, isSuccess}] =
    useEditReservationMutation();
  const [seen, setSeen] = useState(reservation);
  const unseen = changedFields(seen, reservation);
  // A change of status, such as the party being seated, touches nothing here.
  const {id, version} = unseen.length > 0 ? seen : reservation;
  const latest = {
    ...reservation,
    phone: reservation.phone && format.phone(reservation.phone),
  };

  const form = useSchemaForm({
    schema: reservationFields,
    defaults: latest,
    onSubmit: async fields =>
      leaveSaved(
        await editReservation({
          params: {id},
          body: {...fields, version},
        }).unwrap(),
      ),
  });
  const loadChanges = () => {
    for (const field of unseen)
      form.resetField(field, {defaultValue: latest[field]});
    setSeen(reservation);
  };

  return (
    <FormScreen
      form={form}
      title={t('reservations.editor.editTitle')}
      submitLabel={t('reservations.editor.submit')}
      toolbar={
        unseen.length > 0 &&
        !isLoading &&
        !isSuccess && (
          <Notice
            tone="amber"
            title={t('reservations.editor.changedTitle')}
            message={t('reservations.editor.changedMessage', {
              fields: unseen
                .map(field => t(`reservations.fields.${field}`))
                .join(', '),
            })}
            action={
              <Button
                size="small"
                variant="outlined"
                label={t('reservations.editor.loadChanges')}
                onPress={loadChanges}
              />
            }
          />
        )
      }>
      <BookingFields form={form} reservation={reservation} />
    </FormScreen>
  );
};
