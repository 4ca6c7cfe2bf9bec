import {scanResult, searchDoor, typeCode} from '../e2e/steps/door';
import {button, text} from '../e2e/support/actions';
import {inTurn, openRow, press} from './moves';

const scan = codeOf => async (page, venue) => {
  await typeCode(page, codeOf(venue));
  await scanResult(page).waitFor();
};

const find =
  row =>
  (page, {rows}) =>
    searchDoor(page, rows[row].name);

const openParty = openRow('reservation');

const openCharge = inTurn(
  press(/^Charge cover/),
  press('Increase Men'),
  press('Increase Women'),
);

const countOffline = inTurn(
  page => page.context().setOffline(true),
  press('Add a woman'),
  page => text(page, /^Offline – /).waitFor(),
);

// Any taller, and the door would take a laptop for a tablet held upright.
const tallest = 1200;

export const doorScreens = [
  {
    screen: 'Door',
    path: 'door/scan',
    permission: 'door.scan',
    states: {
      green: scan(({unusedCodes}) => unusedCodes.pop()),
      amber: scan(({usedCode}) => usedCode),
      red: scan(() => 'NOT A TICKET'),
      search: inTurn(press('Find a guest'), find('ticket')),
    },
  },
  {screen: 'Door', path: 'door/guests', tallest},
  {
    screen: 'Door',
    path: 'door/reservations',
    tallest,
    states: {party: openParty, arrival: inTurn(openParty, press('Check in'))},
  },
  {
    screen: 'Door',
    path: 'door/ga',
    permission: 'door.count',
    states: {
      charge: openCharge,
      'walk-up': press('Walk-up ticket'),
      declined: inTurn(openCharge, press('Card'), page =>
        button(page, 'Take cash instead').waitFor(),
      ),
      paid: inTurn(openCharge, press('Cash')),
      offline: countOffline,
      'offline-sheet': inTurn(countOffline, press(/^Offline – /)),
    },
  },
];
