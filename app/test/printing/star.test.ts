import '../../src/device/phone/polyfills';
import {PermissionsAndroid, Platform} from 'react-native';
import {saleReceipt} from '../../src/printing/receipts';
import {createThermalPrinters} from '../../src/printing/thermalPrinters';
import {resetStar, star} from '../support/nativeStar';
import {sampleSale} from '../support/sampleSale';

const printers = createThermalPrinters(async () => []);

const print = (paperWidth = 58, id = 'star/Bluetooth/00:11:62:AA:BB:CC') =>
  printers.print({blocks: saleReceipt(sampleSale), paperWidth}, id);

const commandsOf = job => job.contents[0].contents[0].contents;

beforeEach(() => {
  resetStar();
  jest.restoreAllMocks();
});

test.each([
  [58, 32],
  [80, 48],
  [112, 69],
])('%i mm paper prints in %i columns', async (paperWidth, columns) => {
  await print(paperWidth);

  expect(commandsOf(star.jobs[0])).toContainEqual({
    method: 'Action.Print.Text',
    parameter: {content: `Total${'€25.00'.padStart(columns - 5)}\n`},
  });
});

test('a job goes to the saved printer, with a QR code, a cut and no diagnostics', async () => {
  await print();
  await print();

  const commands = commandsOf(star.jobs[0]);
  expect(commands).toContainEqual({
    method: 'Action.Print.QRCode',
    parameter: {
      content: '7K3M9QXT2B4D6F8H',
      model: 'Model2',
      level: 'M',
      cell_size: 8,
    },
  });
  expect(commands.at(-1).method).toBe('Action.Cut');
  expect(star.jobs[1]).toEqual(star.jobs[0]);
  expect(star.opened).toEqual({
    interfaceType: 'Bluetooth',
    identifier: '00:11:62:AA:BB:CC',
  });
  expect(star.uploadsDiagnostics).toBe(false);
});

test.each([
  ['notFound', {failures: {open: {type: 'NotFound'}}}],
  ['busy', {failures: {open: {type: 'InUse'}}}],
  [
    'bluetoothOff',
    {failures: {open: {type: 'IllegalDeviceState', errorCode: 2000}}},
  ],
  ['wrongMode', {emulation: 'EscPosMobile'}],
  ['outOfPaper', {paperEmpty: true}],
  ['coverOpen', {coverOpen: true, paperEmpty: true}],
  [
    'outOfPaper',
    {failures: {print: {type: 'Unprintable', status: {paperEmpty: true}}}},
  ],
  ['failed', {failures: {print: {type: 'Communication'}}}],
])('%s is named for %j, and the printer is let go', async (reason, state) => {
  Object.assign(star, state);

  await expect(print()).rejects.toMatchObject({reason});
  expect(star.jobs).toEqual([]);
  expect(star.calls.slice(-2)).toEqual(['close', 'dispose']);
});

test('a receipt that came out is a success even if closing fails', async () => {
  star.failures.close = {type: 'Communication'};
  await print();
  expect(star.jobs).toHaveLength(1);
});

test('an id with no address never falls back to the nearest printer', async () => {
  await expect(print(58, 'star/Bluetooth/')).rejects.toMatchObject({
    reason: 'notFound',
  });
  expect(star.opened).toBeNull();
});

test('Android needs permission for Bluetooth, and none for the network', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({'android.permission.BLUETOOTH_CONNECT': 'denied'});

  await expect(print()).rejects.toMatchObject({reason: 'noPermission'});
  await print(80, printers.atAddress('star', '127.0.0.1').id);
  expect(star.opened).toEqual({interfaceType: 'Lan', identifier: '127.0.0.1'});
});
