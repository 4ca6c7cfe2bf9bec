import {useGo} from '../../../navigation/useGo';
import {useCan} from '../../../store/hooks';

/** Opens the office's editor for a kind of party, where the member may use it. */
export const useEditors = () => {
  const go = useGo();
  const mayEditGuests = useCan('guests.edit');
  const mayEditReservations = useCan('reservations.edit');
  const opener =
    (screen: 'GuestEditor' | 'ReservationEditor') => (id?: string) =>
      go.to(screen, id ? {id} : {});

  return {
    ticket: undefined,
    guest_list: mayEditGuests ? opener('GuestEditor') : undefined,
    reservation: mayEditReservations ? opener('ReservationEditor') : undefined,
  };
};
