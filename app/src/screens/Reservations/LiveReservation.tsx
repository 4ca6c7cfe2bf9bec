import type {ReactNode} from 'react';
import {failedWith} from '../../api/failure';
import {useReservationQuery} from '../../api/reservations';
import {QueryFallback} from '../../components/QueryFallback';
import {QueryView} from '../../components/QueryView';
import {ReservationDetail} from './ReservationDetail';

type Props = {id: string; actions?: ReactNode};

export const LiveReservation = ({id, actions}: Props) => {
  const query = useReservationQuery({params: {id}});
  // A reservation that was given to another server leaves this one's screen.
  if (failedWith(query.error, 404)) return <QueryFallback query={query} />;
  return (
    <QueryView query={query}>
      {reservation => (
        <ReservationDetail
          key={id}
          reservation={reservation}
          actions={actions}
        />
      )}
    </QueryView>
  );
};
