import {can} from '@ropeline/core/permissions';
import {FRIDAY} from '../support/times';
import {declaredScreens} from './declaredScreens';
import {doorScreens} from './doorScreens';
import {inTurn, openRow, pick, press, pressIfShown, type} from './moves';

// An entry is a declared screen, an address that opens it, and the states worth
// a picture. `:event` and the like stand for the ids of a venue's rows.

export const signedOutScreens = [
  {screen: 'SignIn', path: 'sign-in', states: {errors: press('Sign in')}},
  {screen: 'SignUp', path: 'sign-up'},
  {
    screen: 'Reset',
    path: 'reset',
    states: {
      sent: inTurn(type('E-mail', 'ana@example.com'), press('Send me a link')),
    },
  },
  {screen: 'ServerAddress', path: 'server'},
];

const TEXTED_LIST = `1. Anaïs Müller +3 (646) 555-0111
2. Bo Lind +1 comp
3. Cy Roux 555 01234
4. Bo Lind +1 comp`;

const showBoard = pressIfShown('Board');

export const memberScreens = [
  {screen: 'Dashboard', path: 'dashboard'},
  {screen: 'Events', path: 'events'},
  {screen: 'EventEditor', path: 'events/editor'},
  {screen: 'EventEditor', path: 'events/editor?id=:event'},
  {
    screen: 'TicketSales',
    path: 'events/:event',
    states: {
      buyers: pick('Buyers'),
      code: press('QR code'),
      comp: press(/^Comp tickets/),
      cancel: press('Cancel event'),
    },
  },
  {
    screen: 'Ticket',
    path: 'events/tickets/:ticket',
    states: {refund: press('Refund')},
  },
  {screen: 'TicketSales', path: 'events/:draft'},
  {screen: 'TicketSales', path: 'events/:cancelled'},
  {screen: 'TicketImport', path: 'events/:event/import'},
  {screen: 'Guests', path: 'guests'},
  {screen: 'GuestEditor', path: 'guests/party'},
  {
    screen: 'GuestImport',
    path: 'guests/import',
    states: {
      preview: inTurn(type('Or paste the list', TEXTED_LIST), press('Preview')),
    },
  },
  {
    screen: 'Reservations',
    path: 'reservations',
    states: {board: showBoard, filters: press('Filters')},
  },
  {
    screen: 'Reservation',
    path: 'reservations/:reservation',
    states: {seat: press('Seat'), move: press('Move')},
  },
  {screen: 'ReservationEditor', path: 'reservations/edit'},
  {
    screen: 'ReservationEditor',
    path: 'reservations/edit?id=:reservation',
    states: {tables: press(/^Table: /)},
  },
  {screen: 'More', path: 'more'},
  {screen: 'Sales', path: 'sales', states: {filters: press('Filters')}},
  {screen: 'Sale', path: 'sales/:sale', states: {refund: press('Refund')}},
  {screen: 'Sale', path: 'sales/:unrefunded'},
  {screen: 'CloseOut', path: 'close-out'},
  {
    screen: 'CashDrawer',
    path: `close-out/:cashier?night=${FRIDAY}`,
    states: {
      count: inTurn(press('Count and sign off'), type('Cash counted', '900')),
    },
  },
  {screen: 'Flags', path: 'flags'},
  {
    screen: 'Reports',
    path: 'reports',
    states: {
      events: pick('Events'),
      customers: pick('Customers'),
      staff: pick('Staff'),
      range: press(/^Date range/),
      export: press('Export CSV'),
    },
  },
  {screen: 'Activity', path: 'activity'},
  {screen: 'Customers', path: 'customers'},
  {screen: 'Customer', path: 'customers/:customer'},
  {screen: 'Promoters', path: 'promoters'},
  {
    screen: 'Promoter',
    path: 'promoters/:promoter',
    states: {terms: press('Edit terms')},
  },
  {screen: 'OwnEarnings', path: 'earnings'},
  {screen: 'Settings', path: 'settings'},
  {screen: 'EditVenue', path: 'settings/venue'},
  {
    screen: 'Staff',
    path: 'settings/staff',
    states: {invite: press('Invite staff'), member: openRow('cashier')},
  },
  {
    screen: 'Tables',
    path: 'settings/tables',
    states: {add: press('Add tables')},
  },
  {screen: 'PaymentSettings', path: 'settings/payments'},
  {
    screen: 'Covers',
    path: 'settings/covers',
    states: {add: press('Add a cover')},
  },
  {
    screen: 'Promotions',
    path: 'settings/promotions',
    states: {add: press('Add a promotion')},
  },
  {
    screen: 'Printers',
    path: 'settings/printers',
    states: {found: press('Find printers')},
  },
  {
    screen: 'Account',
    path: 'settings/account',
    states: {password: press(/^Change password/)},
  },
  {screen: 'VenuePicker', path: 'venues'},
  {screen: 'CreateVenue', path: 'venues/new'},
  {screen: 'NotFound', path: 'nowhere'},
  ...doorScreens,
];

export const mayOpen = (role, entry) => {
  const permission =
    entry.permission ??
    declaredScreens.find(({name}) => name === entry.screen).permission;
  return !permission || can(role, permission);
};

/** Null when the venue lacks a row that the address names. */
export const addressOf = (path, {rows}) => {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  return names.every(name => rows[name])
    ? `/app/${path.replace(/:(\w+)/g, (_, name) => rows[name].id)}`
    : null;
};
