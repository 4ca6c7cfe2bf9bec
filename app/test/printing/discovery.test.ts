import dgram from 'node:dgram';
import {once} from 'node:events';
import {createThermalPrinters} from '../../src/printing/thermalPrinters';
import {resetStar, star} from '../support/nativeStar';

const QUERY = '4550534f4e510300000000000000';
const REPLY = Buffer.concat(
  [
    Buffer.from('4550534f4e7103000000000000850005200264', 'hex'),
    Buffer.from('TM-T88V'),
  ],
  147,
);

const sockets = [];

const answeringWith = async reply => {
  const socket = dgram.createSocket('udp4', (message, sender) => {
    if (message.toString('hex') !== QUERY) return;
    socket.send(reply, sender.port, sender.address);
  });
  sockets.push(socket);
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return {host: '127.0.0.1', port: socket.address().port};
};

const discover = async targets => {
  const found = [];
  const error = await createThermalPrinters(async () => targets)
    .discover(printer => found.push(printer))
    .catch(failure => failure);
  return {found: found.sort((a, b) => a.id.localeCompare(b.id)), error};
};

beforeEach(() => {
  resetStar();
  // The socket library logs each step in a debug build.
  jest.spyOn(console, 'log').mockImplementation(() => {});
});
afterAll(() => sockets.forEach(socket => socket.close()));

test('each printer is found once, and other devices are passed over', async () => {
  star.nearby = [
    {interfaceType: 'Bluetooth', connectionIdentifier: 'A', model: 'SM_T400i'},
    {interfaceType: 'BluetoothLE', connectionIdentifier: 'B', model: 'SM_L200'},
    {interfaceType: 'Lan', connectionIdentifier: 'C', model: 'Unknown'},
  ];
  const {found, error} = await discover([
    await answeringWith(Buffer.from('I am a lighting desk, and no printer')),
    await answeringWith(REPLY.subarray(0, 10)),
    await answeringWith(REPLY),
  ]);

  expect(error).toBeUndefined();
  expect(found).toMatchObject([
    {name: 'Epson TM-T88V', link: 'lan', address: '127.0.0.1', paperWidth: 80},
    {name: 'Star SM-T400i', link: 'bluetooth', paperWidth: 112},
    {name: 'Star SM-L200', link: 'bluetooth', paperWidth: 58},
    {name: 'Star', link: 'lan', address: 'C'},
  ]);
});

test('with Bluetooth off, network printers are still found', async () => {
  star.failures.Bluetooth = {type: 'IllegalDeviceState', errorCode: 2000};
  star.nearby = [
    {interfaceType: 'Lan', connectionIdentifier: 'C', model: 'mC_Print3'},
  ];
  const {found, error} = await discover([await answeringWith(REPLY)]);

  expect(found.map(({name}) => name)).toEqual([
    'Epson TM-T88V',
    'Star mC-Print3',
  ]);
  expect(error.reason).toBe('bluetoothOff');
});
