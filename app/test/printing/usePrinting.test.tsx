import '../../src/device/phone/polyfills';
import {act, renderHook} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {usePrinting} from '../../src/components/usePrinting';
import {DeviceContext} from '../../src/device/useDevice';
import {saleReceipt} from '../../src/printing/receipts';
import {writeSavedPrinters} from '../../src/printing/savedPrinters';
import {createThermalPrinters} from '../../src/printing/thermalPrinters';
import {startEpson} from '../support/loopbackEpson';
import {sampleSale} from '../support/sampleSale';

test('a receipt that fails says why, and prints once a printer is ready', async () => {
  const toasts = jest.spyOn(Toast, 'show');
  const printers = createThermalPrinters(async () => []);
  const {result} = renderHook(usePrinting, {
    wrapper: props => <DeviceContext value={{printers}} {...props} />,
  });
  const print = async () => ({
    printed: await act(() => result.current.print(saleReceipt(sampleSale))),
    ...toasts.mock.lastCall[0],
  });

  expect(await print()).toMatchObject({
    printed: false,
    type: 'error',
    text2: expect.stringContaining('No printer is set up'),
  });

  const epson = await startEpson();
  const printer = {
    ...printers.atAddress('epson', epson.address),
    paperWidth: 58,
  };
  await writeSavedPrinters({
    printers: [printers.atAddress('star', '127.0.0.1'), printer],
    defaultId: printer.id,
  });
  epson.statusBits = {2: 0x04};
  expect(await print()).toMatchObject({
    printed: false,
    text2: expect.stringContaining('cover is open'),
  });

  epson.statusBits = {};
  expect(await print()).toMatchObject({printed: true, type: 'success'});
  const [{lines}] = await epson.papers();
  expect(lines.map(line => line.text)).toContain(
    'Receipt              3F2A-91BC',
  );
  expect(result.current.printing).toBe(false);
  await epson.stop();
});
