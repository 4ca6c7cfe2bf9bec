import {useReservationsInfiniteQuery} from '../../api/reservations';

/** Whether a night has no reservation at all, not even a cancelled one. */
export const useIsEmptyNight = (night: string) => {
  const {currentData} = useReservationsInfiniteQuery({
    query: {night, search: '', filter: 'all'},
  });
  return currentData?.pages[0]?.items.length === 0;
};
