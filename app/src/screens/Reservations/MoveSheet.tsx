import type {Reservation} from '@ropeline/core/contract/reservations';
import type {Table} from '@ropeline/core/contract/tables';
import {holdsOverlap, isOverCapacity} from '@ropeline/core/reservations';
import {useTranslation} from 'react-i18next';
import {
  useEditReservationMutation,
  useTableBoardQuery,
} from '../../api/reservations';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Sheet} from '../../components/Sheet';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {useConfirm} from '../../components/useConfirm';
import {joinDetails} from '../../utils/format';
import {FloorGrid} from '../Tables/FloorGrid';
import {TableButton} from '../Tables/TableButton';
import {useHoldText} from './useHoldText';

type Props = {
  reservation: Reservation;
  onMoved?: () => void;
  onClose: () => void;
};

/** Offers the tables that are free for the whole of the party's hold. */
export const MoveSheet = ({reservation, onMoved, onClose}: Props) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const holdText = useHoldText();
  const {id, version, night, name, partySize} = reservation;
  const board = useTableBoardQuery({query: {night}});
  const [editReservation] = useEditReservationMutation();

  const move = useAction(async ({id: tableId, label, capacity}: Table) => {
    const confirmed =
      !isOverCapacity(partySize, capacity) ||
      (await confirm({
        title: t('reservations.editor.overCapacityTitle'),
        message: t('reservations.overCapacity', {
          label,
          capacity,
          size: partySize,
        }),
        confirmLabel: t('reservations.move.anyway'),
      }));
    if (!confirmed) return;
    await editReservation({params: {id}, body: {version, tableId}}).unwrap();
    toast.success(t('reservations.move.done', {label}));
    onClose();
    onMoved?.();
  });
  const free = (board.currentData ?? []).filter(
    table =>
      !table.retired &&
      !table.reservations.some(other => holdsOverlap(reservation, other)),
  );

  return (
    <Sheet
      title={t('reservations.move.title', {name})}
      subtitle={joinDetails(
        t('reservations.guests', {count: partySize}),
        holdText(reservation),
      )}
      onClose={onClose}>
      <QueryView query={board}>
        {() =>
          free.length > 0 ? (
            <FloorGrid
              tables={free}
              minWidth={96}
              describe={({length: count}) =>
                t('reservations.move.free', {count})
              }
              renderTable={table => (
                <TableButton
                  table={table}
                  disabled={move.busy}
                  onPress={move.run}
                />
              )}
            />
          ) : (
            <Notice tone="amber" message={t('reservations.move.noneFree')} />
          )
        }
      </QueryView>
    </Sheet>
  );
};
