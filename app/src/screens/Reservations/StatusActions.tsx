import type {ReservationStatus} from '@ropeline/core/contract/enums';
import type {Reservation} from '@ropeline/core/contract/reservations';
import {statusesOpenTo} from '@ropeline/core/reservations';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEditReservationMutation} from '../../api/reservations';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {useAction} from '../../components/useAction';
import {useConfirm} from '../../components/useConfirm';

type Props = {reservation: Reservation};

export const StatusActions = ({reservation}: Props) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [editReservation] = useEditReservationMutation();
  const {id, version, name, arrivedCount} = reservation;

  const setStatus = useAction(async (status: ReservationStatus) => {
    const confirmed =
      (status !== 'cancelled' && status !== 'no_show') ||
      (await confirm({
        title: t(`reservations.release.${status}`),
        message: t('reservations.release.message', {name}),
        confirmLabel: t(`reservations.setStatus.${status}`),
        cancelLabel: t('reservations.release.keep'),
        danger: true,
      }));
    if (confirmed)
      await editReservation({params: {id}, body: {version, status}}).unwrap();
  });

  return (
    <Inline wrap gap={8}>
      {statusesOpenTo(arrivedCount)
        .filter(status => status !== reservation.status)
        .map(status => (
          <Button
            key={status}
            size="small"
            variant={status === 'cancelled' ? 'danger' : 'outlined'}
            label={t(`reservations.setStatus.${status}`)}
            disabled={setStatus.busy}
            onPress={() => setStatus.run(status)}
            style={styles.action}
          />
        ))}
    </Inline>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1}});
