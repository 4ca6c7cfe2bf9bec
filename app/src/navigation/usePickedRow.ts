import {useCallback, useState} from 'react';
import {useLayout} from '../utils/useLayout';
import {useGo} from './useGo';

type DetailScreen = 'Customer' | 'Reservation' | 'Sale' | 'TicketSales';

/** A row opens beside its list on a wide screen, and else as this screen. */
export const usePickedRow = (screen: DetailScreen) => {
  const go = useGo();
  const {split} = useLayout();
  const [pickedId, setPickedId] = useState<string>();
  const open = useCallback(
    (id: string) => (split ? setPickedId(id) : go.to(screen, {id})),
    [split, go, screen],
  );
  return {
    pickedId: split ? pickedId : undefined,
    open,
    close: () => setPickedId(undefined),
  };
};
