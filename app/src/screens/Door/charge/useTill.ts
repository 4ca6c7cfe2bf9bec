import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {SaleItem} from '@ropeline/core/contract/operations';
import {quoteSale} from '@ropeline/core/door/quotes';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {messageOf} from '../../../api/failure';
import {useAction} from '../../../components/useAction';
import {useDevice} from '../../../device/useDevice';
import {useNow} from '../../../store/clock';
import {useHub, useLiveBook} from '../hub/useHub';

type Goods = {item: SaleItem; promotionId: string | null};
type Bill = Goods & {amountCents: number};
/** `replaces` names the first card whose result never came. */
type Attempt = {localId: string; replaces: string | null};

const newAttempt = (replaces: string | null = null) => ({
  localId: uuid(),
  replaces,
});

/** Prices what is on screen and takes the money, in cash or by card. */
export const useTill = (goods: Goods, onPaid: (sale: DoorSale) => void) => {
  const {t} = useTranslation();
  const {door, setLastSale} = useHub();
  const {feedback} = useDevice();
  const [attempt, setAttempt] = useState<Attempt>(newAttempt);
  const [onCard, setOnCard] = useState<Bill | null>(null);
  const [failure, setFailure] = useState<{goods: Goods; message: string}>();
  const quote = quoteSale(useLiveBook(), {...goods, ...attempt}, useNow());
  const bill = {...goods, amountCents: quote?.figures.amountCents ?? 0};
  const [first, setFirst] = useState({goods, amountCents: bill.amountCents});
  if (!isEqual(first.goods, goods))
    setFirst({goods, amountCents: bill.amountCents});

  const finish = (sale: DoorSale) => {
    feedback.signal('admitted');
    setLastSale(sale);
    onPaid(sale);
  };

  const fail = (message: string) => {
    feedback.signal('refused');
    setFailure({goods, message});
  };

  const cash = useAction(async (request: Bill & Attempt) => {
    try {
      const {sale, reason} = await door.takeCash(request);
      if (sale) finish(sale);
      else fail(t(`queue.refusals.${reason}`));
    } catch (error) {
      fail(messageOf(error));
    }
  });

  // A card spends its localId, whatever became of it.
  const leaveCard = (replaces?: string | null) => {
    const next = newAttempt(attempt.replaces ?? replaces);
    setAttempt(next);
    setOnCard(null);
    return next;
  };

  return {
    quote,
    /** What the same goods cost when staff first saw them, if that has changed. */
    formerCents:
      first.amountCents === bill.amountCents ? null : first.amountCents,
    busy: cash.busy,
    failure: isEqual(failure?.goods, goods) ? failure?.message : undefined,
    takeCash: () => cash.run({...bill, ...attempt}),
    takeCard: () => setOnCard(bill),
    /** The props of `CardPayment`, while a card is being taken. */
    card: onCard && {
      sale: {...onCard, ...attempt},
      onPaid: finish,
      onCash: ({replaces}: Pick<Attempt, 'replaces'>) =>
        cash.run({...onCard, ...leaveCard(replaces)}),
      onPriceChanged: () => {
        leaveCard();
        door.syncNow();
      },
      onClose: leaveCard,
    },
  };
};
