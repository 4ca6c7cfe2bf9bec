import type {PaperWidth, Receipt} from './receipt';

export const PRINTER_MAKES = ['epson', 'star'] as const;
export type PrinterMake = (typeof PRINTER_MAKES)[number];

export type Printer = {
  /** Holds all that is needed to reach the printer again. */
  id: string;
  name: string;
  link: 'lan' | 'bluetooth' | 'dialog';
  /** Tells two printers of one model apart. */
  address: string | null;
  paperWidth: PaperWidth;
  paperWidths: PaperWidth[];
};

export type Printers = {
  print: (receipt: Receipt, printerId: string) => Promise<void>;
  /** Reports each printer as it answers, and settles when the search ends. */
  discover: (onFound: (printer: Printer) => void) => Promise<void>;
  /** Null where the device cannot open a connection to a printer. */
  atAddress: ((make: PrinterMake, address: string) => Printer) | null;
};

export type PrinterFault =
  | 'notFound'
  | 'outOfPaper'
  | 'coverOpen'
  | 'noPermission'
  | 'bluetoothOff'
  | 'busy'
  | 'wrongMode'
  | 'failed';

export class PrinterError extends Error {
  readonly reason: PrinterFault;

  constructor(reason: PrinterFault, cause?: unknown) {
    super(`Printer fault: ${reason}`, {cause});
    this.reason = reason;
  }
}

export const faultOf = (error: unknown): PrinterFault =>
  error instanceof PrinterError ? error.reason : 'failed';
