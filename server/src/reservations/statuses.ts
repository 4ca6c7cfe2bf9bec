import {isActiveReservation} from '@ropeline/core/arrivals';
import {
  reservationStatus,
  type ReservationStatus,
} from '@ropeline/core/contract/enums';
import type {ReservationFilter} from '@ropeline/core/contract/reservations';

export const ACTIVE_STATUSES =
  reservationStatus.options.filter(isActiveReservation);

export const STATUSES_BY_FILTER: Record<
  ReservationFilter,
  ReservationStatus[]
> = {
  all: reservationStatus.options,
  expected: ['booked', 'confirmed'],
  seated: ['seated'],
  no_table: ACTIVE_STATUSES,
  completed: ['completed'],
  no_show: ['no_show'],
  cancelled: ['cancelled'],
};
