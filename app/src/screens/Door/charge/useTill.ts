import type {DoorSale} from '@ropeline/core/contract/doorRows';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../../components/useAction';
import {useDevice} from '../../../device/useDevice';
import type {CashRequest} from '../../../sync/doorActions';
import {useHub} from '../hub/useHub';
import {whyNotSaved} from '../hub/useSaving';

/** Takes cash, and ends a sale the same way however it was paid. */
export const useTill = (onPaid: (sale: DoorSale) => void) => {
  const {t} = useTranslation();
  const {door, setLastSale} = useHub();
  const {feedback} = useDevice();
  const [failure, setFailure] = useState<string | null>(null);

  const finish = (sale: DoorSale) => {
    feedback.signal('admitted');
    setLastSale(sale);
    onPaid(sale);
  };

  const fail = (message: string) => {
    feedback.signal('refused');
    setFailure(message);
  };

  const cash = useAction(async (request: CashRequest) => {
    setFailure(null);
    try {
      const {sale, reason} = await door.takeCash(request);
      if (sale) finish(sale);
      else fail(t(`queue.refusals.${reason}`));
    } catch (error) {
      fail(whyNotSaved(error));
    }
  });

  return {takeCash: cash.run, busy: cash.busy, failure, finish};
};
