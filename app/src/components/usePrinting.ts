import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/useDevice';
import {faultOf, type Printer} from '../printing/printers';
import type {ReceiptBlock} from '../printing/receipt';
import {defaultPrinter, readSavedPrinters} from '../printing/savedPrinters';
import {toast} from './toast';

/** `print` never throws. It tells staff how it went, and returns whether it printed. */
export const usePrinting = () => {
  const {t} = useTranslation();
  const {printers} = useDevice();
  const [jobs, setJobs] = useState(0);

  const print = async (blocks: ReceiptBlock[], chosen?: Printer) => {
    setJobs(count => count + 1);
    try {
      const printer = chosen ?? defaultPrinter(await readSavedPrinters());
      if (!printer) {
        toast.error(t('printers.notPrinted'), t('printers.noDefault'));
        return false;
      }
      await printers.print(
        {blocks, paperWidth: printer.paperWidth},
        printer.id,
      );
      toast.success(t('printers.sent', {name: printer.name}));
      return true;
    } catch (error) {
      toast.error(
        t('printers.notPrinted'),
        t(`printers.faults.${faultOf(error)}`),
      );
      return false;
    } finally {
      setJobs(count => count - 1);
    }
  };

  return {print, printing: jobs > 0};
};
