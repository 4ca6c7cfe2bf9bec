import {uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {useDevice} from '../../device/useDevice';
import {
  faultOf,
  type Printer,
  type PrinterFault,
} from '../../printing/printers';

export const usePrinterSearch = () => {
  const {printers} = useDevice();
  const [stage, setStage] = useState<'unstarted' | 'running' | 'ended'>(
    'unstarted',
  );
  const [found, setFound] = useState<Printer[]>([]);
  const [fault, setFault] = useState<PrinterFault | null>(null);

  const start = async (isKnown: (printer: Printer) => boolean) => {
    setStage('running');
    setFound([]);
    setFault(null);
    await printers
      .discover(printer => {
        if (isKnown(printer)) return;
        setFound(earlier => uniqBy([...earlier, printer], ({id}) => id));
      })
      .catch(error => setFault(faultOf(error)));
    setStage('ended');
  };

  return {stage, found, fault, start};
};
