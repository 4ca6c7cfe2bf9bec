import {
  PrinterError,
  type Printer,
  type PrinterFault,
  type Printers,
} from '../../app/src/printing/printers';
import type {Receipt} from '../../app/src/printing/receipt';

const ID_PREFIX = 'recording/';

const recorder = {
  receipts: [] as Receipt[],
  fault: null as PrinterFault | null,
};

const recordingPrinterAt = (address: string): Printer => ({
  id: ID_PREFIX + address,
  name: 'Recording printer',
  link: 'lan',
  address,
  paperWidth: 80,
  paperWidths: [58, 80, 112],
});

/**
 * Adds a printer that keeps its receipts in `recordingPrinter.receipts` and
 * fails while `recordingPrinter.fault` is set, as to 'outOfPaper'.
 */
export const withRecordingPrinter = (printers: Printers): Printers => {
  Object.assign(globalThis, {recordingPrinter: recorder});
  return {
    atAddress: (_make, address) => recordingPrinterAt(address),

    discover: onFound => {
      onFound(recordingPrinterAt('127.0.0.1'));
      return printers.discover(onFound);
    },

    print: async (receipt, printerId) => {
      if (!printerId.startsWith(ID_PREFIX)) {
        return printers.print(receipt, printerId);
      }
      if (recorder.fault) throw new PrinterError(recorder.fault);
      recorder.receipts.push(receipt);
    },
  };
};
