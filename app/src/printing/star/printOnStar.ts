import {noop} from 'es-toolkit';
import {
  type InterfaceType,
  StarConnectionSettings,
  StarPrinter,
  StarPrinterEmulation,
} from 'react-native-star-io10';
import {PrinterError} from '../printers';
import type {Receipt} from '../receipt';
import {prepareStar} from './prepareStar';
import {starCommands} from './starCommands';
import {faultInStatus, withFault} from './starFaults';

const printsStarText = ({information}: StarPrinter) =>
  information?.emulation === StarPrinterEmulation.StarPRNT ||
  information?.emulation === StarPrinterEmulation.StarLine;

export const printOnStar = async (
  receipt: Receipt,
  interfaceType: InterfaceType,
  identifier: string,
) => {
  await prepareStar([interfaceType]);
  const settings = new StarConnectionSettings();
  settings.interfaceType = interfaceType;
  settings.identifier = identifier;
  settings.autoSwitchInterface = false;
  const printer = new StarPrinter(settings);

  try {
    await printer.open();
    if (!printsStarText(printer)) throw new PrinterError('wrongMode');
    const fault = faultInStatus(await printer.getStatus());
    if (fault) throw new PrinterError(fault);
    await printer.print(await starCommands(receipt));
  } catch (error) {
    throw withFault(error);
  } finally {
    // A failure to let go must not hide whether the receipt came out.
    await printer.close().catch(noop);
    await printer.dispose().catch(noop);
  }
};
