import type {CardSale, NewCardSale} from '@ropeline/core/contract/cardSales';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  followCard,
  type CardDecision,
  type CardEnding,
} from '../../api/followCard';
import {sessionHeaders} from '../../api/http';
import {toast} from '../../components/toast';
import {useDevice} from '../../device/useDevice';
import {useAppStore, useMember} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {keepApproval} from './keptApprovals';

/** Charges on mount. A card that is left undecided is cancelled. */
export const useCardAttempt = (
  request: NewCardSale,
  onEnd: (ending: CardEnding) => void,
) => {
  const {t} = useTranslation();
  const format = useFormat();
  const member = useMember();
  const store = useAppStore();
  const {askBeforeClosing} = useDevice();
  const [isAnswered, setAnswered] = useState<boolean>();
  const [saved, setSaved] = useState<CardSale>();
  const [decision, setDecision] = useState<CardDecision>();
  const card = useRef<ReturnType<typeof followCard>>(null);
  const isReplaced = useRef(false);

  const amount = format.money(request.amountCents);
  const end = useEffectEvent(onEnd);
  const start = useEffectEvent(() => {
    const reportLate = (ending: CardEnding) => {
      if (isReplaced.current) return;
      if ('sale' in ending && ending.sale.status === 'paid')
        toast.info(t('payments.card.paidLate', {amount}));
      if ('refusal' in ending && ending.refusal.code === 'sale_closed')
        toast.error(ending.refusal.message);
    };

    let isShown = true;
    // The card may outlive this screen, and even the choice of venue.
    const headers = sessionHeaders(store.getState().session);
    const followed = followCard(request, headers, answer => {
      setAnswered(answer !== null);
      if (answer) setSaved(answer);
    });
    card.current = followed;
    void followed.ending
      .finally(askBeforeClosing())
      .then(ending => (isShown ? end(ending) : reportLate(ending)));
    return () => {
      isShown = false;
      followed.decide('cancel');
    };
  });
  useEffect(() => start(), []);

  return {
    /** Undefined until the first call has ended. */
    isAnswered,
    saved,
    decision,
    decide: (made: CardDecision) => {
      setDecision(earlier => earlier ?? made);
      card.current?.decide(made);
      if (made === 'approve' && card.current)
        keepApproval(
          member,
          {saleId: request.localId, amount},
          card.current.ending,
        );
    },
    /** The server undoes a replaced card, so its result is no news. */
    markReplaced: () => void (isReplaced.current = true),
  };
};
