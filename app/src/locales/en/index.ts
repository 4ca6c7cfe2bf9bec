import {accounts} from './accounts';
import {activity} from './activity';
import {closeOut} from './closeOut';
import {common} from './common';
import {covers} from './covers';
import {customers} from './customers';
import {dashboard} from './dashboard';
import {door} from './door';
import {errors} from './errors';
import {events} from './events';
import {flags} from './flags';
import {guests} from './guests';
import {imports} from './imports';
import {navigation} from './navigation';
import {payments} from './payments';
import {printers} from './printers';
import {promoters} from './promoters';
import {promotions} from './promotions';
import {queue} from './queue';
import {reports} from './reports';
import {reservations} from './reservations';
import {sales} from './sales';
import {settings} from './settings';
import {staff} from './staff';
import {tables} from './tables';
import {terms} from './terms';
import {tickets} from './tickets';
import {validation} from './validation';

const areas = {
  accounts,
  activity,
  closeOut,
  common,
  covers,
  customers,
  dashboard,
  door,
  errors,
  events,
  flags,
  guests,
  imports,
  navigation,
  payments,
  printers,
  promoters,
  promotions,
  queue,
  reports,
  reservations,
  sales,
  settings,
  staff,
  tables,
  terms,
  tickets,
};

// A schema's message is a key under `validation`, to which any area may add.
const areaValidation = Object.values(areas).flatMap(area =>
  'validation' in area ? Object.entries(area.validation) : [],
);

export const en = {
  ...areas,
  validation: {...Object.fromEntries(areaValidation), ...validation},
};
