import {passwordPage} from './accounts/passwordPage';
import {accounts} from './accounts/routes';
import {activity} from './activity/routes';
import {checkout} from './checkout/routes';
import {closeOuts} from './closeOuts/routes';
import {customers} from './customers/routes';
import {door} from './door/routes';
import {events} from './events/routes';
import {flags} from './flags/routes';
import {guests} from './guests/routes';
import {imports} from './imports/routes';
import {live} from './live/routes';
import {payments} from './payments/routes';
import {pricing} from './pricing/routes';
import {promoters} from './promoters/routes';
import {refunds} from './refunds/routes';
import {reports} from './reports/routes';
import {reservations} from './reservations/routes';
import {sales} from './sales/routes';
import {staff} from './staff/routes';
import {tables} from './tables/routes';
import {tickets} from './tickets/routes';
import {venues} from './venues/routes';
import {health} from './http/health';
import type {Feature} from './services';

export const features: Feature[] = [
  health,
  live,
  accounts,
  passwordPage,
  venues,
  staff,
  events,
  tickets,
  checkout,
  door,
  flags,
  guests,
  promoters,
  imports,
  reservations,
  tables,
  customers,
  pricing,
  sales,
  payments,
  refunds,
  reports,
  closeOuts,
  activity,
];
