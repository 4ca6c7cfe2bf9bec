import type {NewCardSale} from '@ropeline/core/contract/cardSales';
import Banknote from 'lucide-react-native/icons/banknote';
import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {CardEnding} from '../../api/followCard';
import {Button} from '../../components/Button';
import {useFormat} from '../../store/useFormat';
import {CardStatus} from './CardStatus';
import {useCardAttempt} from './useCardAttempt';
import type {Reader} from './useReaderChoice';

type Props = {
  sale: Omit<NewCardSale, 'readerId'>;
  reader: Reader;
  onEnd: (ending: CardEnding) => void;
  onCash: () => void;
  onClose: (replaces?: string) => void;
  onChangeReader?: () => void;
};

export const CardAttempt = ({
  sale,
  reader,
  onEnd,
  onCash,
  onClose,
  onChangeReader,
}: Props) => {
  const {t} = useTranslation();
  const amount = useFormat().money(sale.amountCents);
  const afterCancel = useRef<() => void>(null);
  const {isAnswered, saved, decision, decide, markReplaced} = useCardAttempt(
    {...sale, readerId: reader.id},
    ending => {
      const isNews =
        'sale' in ending &&
        (ending.sale.status === 'paid' || ending.sale.mayBeCharged);
      if (afterCancel.current && !isNews) afterCancel.current();
      else onEnd(ending);
    },
  );
  const cancelThen = (next: () => void) => () => {
    afterCancel.current = next;
    decide('cancel');
  };
  const isDecided = decision !== undefined;

  // The terminal has the money, so the door must not be led to charge again.
  if (isAnswered === false && decision === 'approve' && saved)
    return (
      <CardStatus
        icon={WifiOff}
        tone="amber"
        title={t('payments.card.unsaved')}
        message={t('payments.card.unsavedHint')}>
        <Button
          label={t('payments.card.carryOn')}
          onPress={() => onEnd({sale: {...saved, status: 'paid'}})}
        />
      </CardStatus>
    );

  if (isAnswered === false)
    return (
      <CardStatus
        icon={WifiOff}
        tone="amber"
        title={t('payments.card.silent')}
        message={t(
          reader.id === null
            ? 'payments.card.silentTerminalHint'
            : 'payments.card.silentHint',
        )}>
        <Button
          size="large"
          icon={Banknote}
          label={t('payments.card.takeCash')}
          onPress={() => {
            markReplaced();
            onCash();
          }}
        />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={() => onClose(sale.localId)}
        />
      </CardStatus>
    );

  const waysOut = (
    <>
      <Button
        variant="outlined"
        label={t('common.cancel')}
        busy={decision === 'cancel'}
        disabled={isDecided}
        onPress={cancelThen(onClose)}
      />
      {onChangeReader && (
        <Button
          variant="quiet"
          label={t('payments.card.changeReader')}
          disabled={isDecided}
          onPress={cancelThen(onChangeReader)}
        />
      )}
    </>
  );

  if (reader.id !== null)
    return (
      <CardStatus
        title={t('payments.card.waiting')}
        message={t('payments.card.waitingHint', {
          amount,
          reader: reader.label,
        })}>
        {waysOut}
      </CardStatus>
    );

  if (!isAnswered)
    return (
      <CardStatus
        title={t('payments.card.checking')}
        message={t('payments.card.checkingHint')}>
        {waysOut}
      </CardStatus>
    );

  return (
    <CardStatus
      icon={Calculator}
      title={t('payments.card.keyIn', {amount})}
      message={t('payments.card.keyInHint')}>
      <Button
        size="large"
        icon={Check}
        label={t('payments.card.approve')}
        busy={decision === 'approve'}
        disabled={isDecided}
        onPress={() => decide('approve')}
      />
      <Button
        variant="danger"
        label={t('payments.card.decline')}
        busy={decision === 'decline'}
        disabled={isDecided}
        onPress={() => decide('decline')}
      />
      {waysOut}
    </CardStatus>
  );
};
