import type {Reservation} from '@ropeline/core/contract/reservations';
import Contact from 'lucide-react-native/icons/contact';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {MarkNotice} from '../../components/MarkNotice';
import {MenuRow} from '../../components/MenuRow';
import {PersonHeader} from '../../components/PersonHeader';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {useGo} from '../../navigation/useGo';
import {useCan} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {CapacityWarning} from './CapacityWarning';
import {FloorActions} from './FloorActions';
import {ReservationStatusChip} from './ReservationStatusChip';
import {StatusActions} from './StatusActions';
import {useHoldText} from './useHoldText';

type Props = {reservation: Reservation; actions?: ReactNode};

export const ReservationDetail = ({reservation, actions}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const holdText = useHoldText();
  const mayEdit = useCan('reservations.edit');
  const seesCustomers = useCan('customers.manage');
  const {
    name,
    phone,
    mark,
    note,
    partySize: size,
    arrivedCount: arrived,
  } = reservation;

  return (
    <>
      <Card>
        <PersonHeader
          name={name}
          details={[phone && format.phone(phone)]}
          badge={<ReservationStatusChip status={reservation.status} />}
          actions={actions}
        />
        {mark && <MarkNotice mark={mark} />}
        <CapacityWarning
          label={reservation.tableLabel}
          capacity={reservation.tableCapacity}
          size={size}
        />
        <FloorActions reservation={reservation} />
      </Card>
      {note !== '' && (
        <Card tinted style={styles.note} title={t('terms.fields.note')}>
          <Text selectable>{note}</Text>
        </Card>
      )}
      <RowGroup>
        <DetailRow
          label={t('terms.fields.time')}
          value={joinDetails(
            format.night(reservation.night),
            holdText(reservation),
          )}
        />
        <DetailRow
          label={t('reservations.detail.arrived')}
          value={t('reservations.detail.arrivedOf', {arrived, size})}
        />
        <DetailRow
          label={t('reservations.fields.tableId')}
          value={reservation.tableLabel ?? t('common.none')}
        />
        <DetailRow
          label={t('reservations.fields.serverMemberId')}
          value={reservation.serverName ?? t('common.none')}
        />
        <DetailRow
          label={t('reservations.fields.minSpendCents')}
          value={format.money(reservation.minSpendCents)}
        />
        <DetailRow
          label={t('reservations.fields.depositCents')}
          value={format.money(reservation.depositCents)}
        />
      </RowGroup>
      {mayEdit && <StatusActions reservation={reservation} />}
      {seesCustomers && (
        <RowGroup>
          <MenuRow
            icon={Contact}
            label={t('reservations.detail.customer')}
            onPress={() => go.to('Customer', {id: reservation.customerId})}
          />
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({note: {gap: 4}});
