import {reservationRoutes} from '@ropeline/core/contract/reservations';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {
  useReservationsInfiniteQuery,
  useReservationSnapshotQuery,
  useTableBoardQuery,
  useReservationQuery,
  useAddReservationMutation,
  useEditReservationMutation,
} = addEndpoints(build => ({
  reservations: pagedQuery(build, reservationRoutes.list),
  reservationSnapshot: query(build, reservationRoutes.snapshot),
  tableBoard: query(build, reservationRoutes.board),
  reservation: query(build, reservationRoutes.read),
  addReservation: mutation(build, reservationRoutes.add),
  editReservation: mutation(build, reservationRoutes.edit),
}));
