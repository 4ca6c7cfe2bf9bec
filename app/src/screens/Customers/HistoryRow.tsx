import {entryStatusOf} from '@ropeline/core/arrivals';
import type {HistoryItem} from '@ropeline/core/contract/customers';
import Armchair from 'lucide-react-native/icons/armchair';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ticket from 'lucide-react-native/icons/ticket';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {IconBadge} from '../../components/IconBadge';
import {PersonRow} from '../../components/PersonRow';
import {useGo} from '../../navigation/useGo';
import {useTonight} from '../../store/clock';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {TicketStatusChip} from '../Events/tickets/TicketStatusChip';
import {entryTones} from '../Guests/entryTones';
import {ReservationStatusChip} from '../Reservations/ReservationStatusChip';

type Props = {item: HistoryItem};

const icons = {
  ticket: Ticket,
  guest_list: ClipboardList,
  reservation: Armchair,
};

const Row = ({item}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const tonight = useTonight();
  const {
    source,
    refId: id,
    night,
    place,
    partySize: size,
    arrivedCount: arrived,
  } = item;
  const kind = t(`terms.parties.${source}`);
  const party =
    arrived > 0
      ? t('customers.history.came', {arrived, size})
      : t('customers.history.party', {count: size});

  const chip = () => {
    if (item.source === 'reservation')
      return <ReservationStatusChip status={item.status} />;
    if (item.source === 'ticket')
      return <TicketStatusChip status={item.status} />;
    const status = entryStatusOf(item, arrived, tonight);
    return (
      <Chip tone={entryTones[status]} label={t(`guests.status.${status}`)} />
    );
  };
  const open = {
    ticket: () => go.to('Ticket', {id}),
    guest_list: undefined,
    reservation: () => go.to('Reservation', {id}),
  };

  return (
    <PersonRow
      name={source === 'ticket' ? (place ?? kind) : joinDetails(kind, place)}
      detail={joinDetails(
        format.date(night),
        source === 'ticket' ? kind : party,
      )}
      leading={
        <View style={styles.badge}>
          <IconBadge icon={icons[source]} />
        </View>
      }
      trailing={chip()}
      onPress={open[source]}
    />
  );
};

export const HistoryRow = memo(Row);

const styles = StyleSheet.create({badge: {width: 40, alignItems: 'center'}});
