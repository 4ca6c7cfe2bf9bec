import {useEffect, useState} from 'react';
import {messageOf} from '../../api/failure';
import {toast} from '../../components/toast';
import type {Printer} from '../../printing/printers';
import {
  defaultPrinter,
  readSavedPrinters,
  type SavedPrinters,
  writeSavedPrinters,
} from '../../printing/savedPrinters';

/** Null until the device's storage has been read. */
export const useSavedPrinters = () => {
  const [saved, setSaved] = useState<SavedPrinters | null>(null);
  useEffect(() => {
    readSavedPrinters().then(setSaved);
  }, []);
  if (!saved) return null;

  const {printers} = saved;
  const has = ({id}: Printer) => printers.some(other => other.id === id);

  const change = (changes: Partial<SavedPrinters>) => {
    const next = {...saved, ...changes};
    setSaved(next);
    writeSavedPrinters(next).catch(error => {
      setSaved(saved);
      toast.error(messageOf(error));
    });
  };

  return {
    printers,
    has,
    defaultId: defaultPrinter(saved)?.id,
    save: (printer: Printer) =>
      change({
        printers: has(printer)
          ? printers.map(other => (other.id === printer.id ? printer : other))
          : [...printers, printer],
      }),
    remove: ({id}: Printer) =>
      change({printers: printers.filter(other => other.id !== id)}),
    makeDefault: ({id}: Printer) => change({defaultId: id}),
  };
};
