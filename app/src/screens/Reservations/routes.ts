import Armchair from 'lucide-react-native/icons/armchair';
import type {AreaScreens} from '../../navigation/declarations';
import {ReservationEditorScreen} from './ReservationEditorScreen';
import {ReservationScreen} from './ReservationScreen';
import {ReservationsScreen} from './ReservationsScreen';

export type ReservationsParams = {
  Reservations: {night?: string} | undefined;
  Reservation: {id: string};
  ReservationEditor:
    {id?: string; night?: string; tableId?: string} | undefined;
};

export const reservationsScreens: AreaScreens<ReservationsParams> = {
  Reservations: {
    component: ReservationsScreen,
    path: 'reservations',
    title: 'reservations.title',
    permission: 'reservations.read',
    listed: {in: 'tabs', icon: Armchair, order: 50, label: 'reservations.tab'},
  },
  Reservation: {
    component: ReservationScreen,
    path: 'reservations/:id',
    title: 'reservations.detail.title',
    permission: 'reservations.read',
  },
  ReservationEditor: {
    component: ReservationEditorScreen,
    path: 'reservations/edit',
    title: 'reservations.detail.title',
    permission: 'reservations.edit',
  },
};
