import {screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  launchApp,
  press,
  registeredName,
  startServer,
  type,
} from './support/phone';
import {camera, showCode} from './support/nativeCamera';
import {storage} from '../src/db/storage';
import {phoneDevice} from '../src/device/phone/phoneDevice';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const scan = async code => {
  await waitFor(() => expect(camera.view?.isActive).toBe(true));
  await showCode(code);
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
  const firstLaunch = launchApp();
  await type('Server address', server.url);
  await press('Connect');

  await type('E-mail', server.doorEmail);
  await type('Password', server.password);
  await press('Sign in');
  await press(new RegExp(server.venueName));
  await scan(server.ticketCode);
  expect(await screen.findAllByText('Checked in')).not.toHaveLength(0);

  const [token] = (await phoneDevice.tokenStore.read()).split(' ');
  const outsideKeychain = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(outsideKeychain).toContain(server.url);
  expect(outsideKeychain).not.toContain(token);

  firstLaunch.unmount();
  launchApp();
  await scan(server.ticketCode);
  expect(await screen.findAllByText(/Already used/)).not.toHaveLength(0);
});
