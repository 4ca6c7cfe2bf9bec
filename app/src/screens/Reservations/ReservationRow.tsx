import type {Reservation} from '@ropeline/core/contract/reservations';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {MarkChip} from '../../components/MarkChip';
import {PersonRow} from '../../components/PersonRow';
import {Text} from '../../components/Text';
import {themedStyles} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {ReservationStatusChip} from './ReservationStatusChip';

type Props = {
  reservation: Reservation;
  /** The list's night. A row from another one says so. */
  night: string;
  selected?: boolean;
  onOpen: (id: string) => void;
};

const Row = ({reservation, night, selected, onOpen}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {mark, note, partySize, arrivedCount, minSpendCents} = reservation;
  const isOtherNight = reservation.night !== night;

  return (
    <PersonRow
      name={reservation.name}
      detail={joinDetails(
        reservation.tableLabel ?? t('reservations.noTable'),
        arrivedCount > 0
          ? t('reservations.arrivals', {arrived: arrivedCount, size: partySize})
          : t('reservations.guests', {count: partySize}),
        reservation.serverName,
      )}
      leading={
        <View style={styles.time}>
          <Text variant="label" tone="accent" figures>
            {reservation.time}
          </Text>
        </View>
      }
      badges={
        (isOtherNight || mark || note !== '') && (
          <>
            {isOtherNight && (
              <Chip
                tone="blue"
                icon={CalendarDays}
                label={format.night(reservation.night)}
              />
            )}
            {mark && <MarkChip kind={mark.kind} />}
            {note !== '' && (
              <Chip icon={StickyNote} label={t('terms.fields.note')} />
            )}
          </>
        )
      }
      trailing={
        <>
          <ReservationStatusChip status={reservation.status} />
          {minSpendCents > 0 && (
            <Text variant="caption" tone="secondary" figures>
              {format.money(minSpendCents)}
            </Text>
          )}
        </>
      }
      selected={selected}
      onPress={() => onOpen(reservation.id)}
    />
  );
};

export const ReservationRow = memo(Row);

const useStyles = themedStyles(palette => ({
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 44,
    paddingHorizontal: 4,
    borderRadius: radius.tile,
    backgroundColor: palette.tint,
  },
}));
