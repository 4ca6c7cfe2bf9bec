import {z} from 'zod';
import {storedValue} from '../db/storage';
import type {Printer} from './printers';

export type SavedPrinters = {printers: Printer[]; defaultId: string | null};

const paperWidth = z.literal([58, 80, 112]);

/** They belong to the device, so they outlast a sign-out. */
const stored = storedValue<SavedPrinters>(
  'printers',
  1,
  z.object({
    printers: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        link: z.enum(['lan', 'bluetooth', 'dialog']),
        address: z.string().nullable(),
        paperWidth,
        paperWidths: z.array(paperWidth),
      }),
    ),
    defaultId: z.string().nullable(),
  }),
);

export const readSavedPrinters = async (): Promise<SavedPrinters> =>
  (await stored.read()) ?? {printers: [], defaultId: null};

export const writeSavedPrinters = stored.write;

/** The first printer serves until another is chosen. */
export const defaultPrinter = ({printers, defaultId}: SavedPrinters) =>
  printers.find(printer => printer.id === defaultId) ?? printers[0];
