import {isActiveReservation} from '@ropeline/core/arrivals';
import type {Reservation} from '@ropeline/core/contract/reservations';
import {partyState} from '@ropeline/core/door/parties';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {Notice} from '../../components/Notice';
import {Stack} from '../../components/Stack';
import {useAction} from '../../components/useAction';
import {useNow, useTonight} from '../../store/clock';
import {useCan, useOnline} from '../../store/hooks';
import {useBook, useDoor} from '../../sync/useDoor';
import {MoveSheet} from './MoveSheet';
import {SeatSheet} from './SeatSheet';

type Props = {reservation: Reservation; onMoved?: () => void};

/** Seats or moves a party. Seating is the door's own check-in, so it works offline. */
export const FloorActions = ({reservation, onMoved}: Props) => {
  const {t} = useTranslation();
  const door = useDoor();
  const book = useBook();
  const now = useNow();
  const tonight = useTonight();
  const online = useOnline();
  const mayMove =
    useCan('reservations.edit') && isActiveReservation(reservation.status);
  const [open, setOpen] = useState<'seat' | 'move'>();
  const close = () => setOpen(undefined);
  const undo = useAction(async (checkInId: string) => door?.undo(checkInId));

  const row = book?.reservations.get(reservation.id);
  const party =
    book && row?.night === tonight
      ? partyState(book, {source: 'reservation', row}, now)
      : null;
  const awaited = party?.awaited ?? 0;
  const undoableId = party?.undoableId;
  if (awaited === 0 && !mayMove && !undoableId) return null;

  return (
    <Stack gap={8}>
      {!online && party && party.arrived !== reservation.arrivedCount && (
        <Notice
          tone="amber"
          message={t('reservations.seat.waiting', {
            arrived: party.arrived,
            size: party.size,
          })}
        />
      )}
      <Inline wrap gap={8}>
        {awaited > 0 && (
          <Button
            icon={Armchair}
            label={t('reservations.seat.action')}
            onPress={() => setOpen('seat')}
            style={styles.action}
          />
        )}
        {mayMove && (
          <Button
            variant="outlined"
            icon={ArrowLeftRight}
            label={t(
              reservation.tableId
                ? 'reservations.move.action'
                : 'reservations.move.assign',
            )}
            onPress={() => setOpen('move')}
            style={styles.action}
          />
        )}
        {undoableId && (
          <Button
            variant="outlined"
            icon={Undo2}
            label={t('reservations.seat.undo')}
            busy={undo.busy}
            onPress={() => undo.run(undoableId)}
            style={styles.action}
          />
        )}
      </Inline>
      {open === 'seat' && door && awaited > 0 && (
        <SeatSheet
          reservation={reservation}
          awaited={awaited}
          onSeat={count => door.arrive('reservation', reservation.id, count)}
          onClose={close}
        />
      )}
      {open === 'move' && (
        <MoveSheet
          reservation={reservation}
          onMoved={onMoved}
          onClose={close}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1, minWidth: 120}});
