import {act, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Dimensions, Modal} from 'react-native';
import {
  launchApp,
  openScreen,
  press,
  registeredName,
  signIn,
  startServer,
  type,
} from './support/phone';
import {camera, showCode} from './support/nativeCamera';
import {storage} from '../src/db/storage';
import {phoneDevice} from '../src/device/phone/phoneDevice';
import {memberScreens} from '../src/navigation/screens';
import {DOOR_TABS} from '../src/screens/Door/hub/DoorTabs';
import {CrashBoundary} from '../src/screens/Problems/CrashBoundary';

let server;

beforeAll(async () => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
  server = await startServer();
});
afterAll(() => server.stop());
beforeEach(() => storage.clear());

const scan = async code => {
  await waitFor(() => expect(camera.view?.isActive).toBe(true));
  await showCode(code);
};

/** A browser shows text outside <Text>. A phone drops it, with an error. */
const strayText = node => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
};

test.each([
  'android/app/src/main/java/com/ropeline/app/MainActivity.kt',
  'ios/Ropeline/AppDelegate.swift',
])('%s starts the component that the entry registers', file => {
  expect(readFileSync(path.join(__dirname, '..', file), 'utf8')).toContain(
    `"${registeredName}"`,
  );
});

test('a new phone finds its server, signs in, scans a ticket and knows it after a restart', async () => {
  const {code} = server.ticket;
  const firstLaunch = launchApp();
  await signIn(server, 'door');
  await scan(code);
  expect(await screen.findAllByText('Checked in')).not.toHaveLength(0);

  const [token] = (await phoneDevice.tokenStore.read()).split(' ');
  const outsideKeychain = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(outsideKeychain).toContain(server.url);
  expect(outsideKeychain).not.toContain(token);

  firstLaunch.unmount();
  launchApp();
  await scan(code);
  expect(await screen.findAllByText(/Already used/)).not.toHaveLength(0);
});

test('every screen draws on a phone', async () => {
  const {ticket, reservation} = server;
  const params = {
    CashDrawer: {memberId: server.cashierId},
    Customer: {id: reservation.customerId},
    Promoter: {id: server.promoterId},
    Reservation: {id: reservation.id},
    Sale: {id: server.saleId},
    Ticket: {id: ticket.id},
    TicketImport: {eventId: ticket.eventId},
    TicketSales: {id: ticket.eventId},
  };
  const stops = [
    ...memberScreens.map(({name}) => [name, params[name]]),
    ...DOOR_TABS.map(({name}) => ['Door', {tab: name}]),
  ];
  launchApp();
  await signIn(server, 'owner');

  for (const stop of stops) {
    await openScreen(...stop);
    expect({
      stop,
      crashed: screen
        .UNSAFE_getAllByType(CrashBoundary)
        .some(({instance}) => instance.state.crashed),
      strayText: strayText(screen.toJSON()),
    }).toEqual({stop, crashed: false, strayText: []});
  }
}, 180_000);

test('a question over a sheet shares its modal, and Back closes only the question', async () => {
  const back = () =>
    act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
  launchApp();
  await signIn(server, 'owner');
  await openScreen('Staff');
  await press('Invite staff');
  await type('Name', 'Dee');

  await back();
  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByLabelText('Name')).toBeNull();

  await back();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dee');

  await back();
  await press('Discard');
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
});
