import {reservationRoutes} from '@ropeline/core/contract/reservations';
import type {Feature} from '../services';
import {
  findReservation,
  listReservations,
  readBoard,
  readSnapshot,
} from './readReservations';
import {addReservation, editReservation} from './saveReservation';

export const reservations: Feature = ({serve, services}) => {
  const {db} = services;
  serve(reservationRoutes.list, ({actor, query}) =>
    listReservations(db, actor, query),
  );
  serve(reservationRoutes.snapshot, ({actor, query}) =>
    readSnapshot(db, actor, query.night),
  );
  serve(reservationRoutes.board, ({actor, query}) =>
    readBoard(db, actor, query.night),
  );
  serve(reservationRoutes.read, ({actor, params}) =>
    findReservation(db, actor, params.id),
  );
  serve(reservationRoutes.add, ({actor, body}) =>
    addReservation(services, actor, body),
  );
  serve(reservationRoutes.edit, ({actor, params, body}) =>
    editReservation(services, actor, params.id, body),
  );
};
