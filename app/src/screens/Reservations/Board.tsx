import type {BoardTable} from '@ropeline/core/contract/reservations';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTableBoardQuery} from '../../api/reservations';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {useGo} from '../../navigation/useGo';
import {useNow} from '../../store/clock';
import {useCan} from '../../store/hooks';
import {FloorGrid} from '../Tables/FloorGrid';
import {BoardCard} from './BoardCard';
import {HeldTableSheet} from './HeldTableSheet';

type Props = {night: string; onOpen: (reservationId: string) => void};

export const Board = ({night, onOpen}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const now = useNow(MINUTE_MS);
  const mayEdit = useCan('reservations.edit');
  const maySetUp = useCan('setup.manage');
  const query = useTableBoardQuery({query: {night}});
  const [openId, setOpenId] = useState<string>();
  const openTable = query.currentData?.find(({id}) => id === openId);

  const show = useCallback(({id}: BoardTable) => setOpenId(id), []);
  const book = useCallback(
    ({id}: BoardTable) => {
      setOpenId(undefined);
      go.to('ReservationEditor', {night, tableId: id});
    },
    [go, night],
  );
  const onBook = mayEdit ? book : undefined;
  const isFree = (table: BoardTable) => table.reservations.length === 0;

  return (
    <>
      <QueryView query={query}>
        {tables =>
          tables.length > 0 ? (
            <FloorGrid
              tables={tables}
              minWidth={148}
              describe={section =>
                t('reservations.board.freeCount', {
                  free: section.filter(isFree).length,
                  count: section.length,
                })
              }
              renderTable={table => (
                <BoardCard
                  table={table}
                  now={now}
                  onPress={isFree(table) ? onBook : show}
                />
              )}
            />
          ) : (
            <EmptyState
              picture="table"
              title={t('tables.empty.title')}
              message={t(
                maySetUp
                  ? 'tables.empty.message'
                  : 'reservations.board.askManager',
              )}
              action={
                maySetUp
                  ? {
                      label: t('reservations.board.setUp'),
                      onPress: () => go.to('Tables'),
                    }
                  : undefined
              }
            />
          )
        }
      </QueryView>
      {openTable && (
        <HeldTableSheet
          table={openTable}
          onBook={onBook}
          onOpen={id => {
            setOpenId(undefined);
            onOpen(id);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
};
