import type {NewCardSale} from '@ropeline/core/contract/cardSales';
import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {PaymentOptions} from '@ropeline/core/contract/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import Nfc from 'lucide-react-native/icons/nfc';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {CardEnding} from '../../api/followCard';
import {Button} from '../../components/Button';
import {toast} from '../../components/toast';
import {CardAttempt} from './CardAttempt';
import {CardStatus} from './CardStatus';
import {useReaderChoice} from './useReaderChoice';

export type CardPaymentProps = {
  sale: Omit<NewCardSale, 'readerId'>;
  onPaid: (sale: DoorSale) => void;
  /** `replaces` names a card whose result is not known. */
  onCash: (card: {replaces: string | null}) => void;
  onPriceChanged: () => void;
  /** With such a card's id, which the next payment of this charge must replace. */
  onClose: (replaces?: string) => void;
};

type Props = CardPaymentProps & {options: PaymentOptions};

export const CardSteps = ({
  sale,
  options,
  onPaid,
  onCash,
  onPriceChanged,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const {readers, reader, choose} = useReaderChoice(options);
  const [attempt, setAttempt] = useState(sale);
  const [failure, setFailure] = useState<CardEnding | null>(null);

  const startOver = () => {
    setAttempt({...attempt, localId: uuid()});
    setFailure(null);
  };
  const changeReader = () => {
    choose(null);
    startOver();
  };
  const end = (ending: CardEnding) => {
    if ('sale' in ending && ending.sale.status === 'paid')
      return onPaid(ending.sale);
    if ('refusal' in ending && ending.refusal.code === 'price_changed') {
      toast.info(ending.refusal.message);
      return onPriceChanged();
    }
    setFailure(ending);
  };
  const hasOthers = readers.some(({id}) => id !== reader?.id);
  const back = (
    <Button variant="quiet" label={t('common.back')} onPress={onClose} />
  );

  if (reader === undefined) return null;
  if (reader === null)
    return (
      <CardStatus
        icon={Nfc}
        title={t('payments.card.whichReader')}
        message={t('payments.card.whichReaderHint')}>
        {readers.map(each => (
          <Button
            key={each.id}
            variant="outlined"
            label={each.label}
            onPress={() => choose(each)}
          />
        ))}
        {back}
      </CardStatus>
    );

  if (!failure)
    return (
      <CardAttempt
        key={attempt.localId}
        sale={attempt}
        reader={reader}
        onEnd={end}
        onCash={() => onCash({replaces: attempt.localId})}
        onClose={onClose}
        onChangeReader={hasOthers ? changeReader : undefined}
      />
    );

  const isRefused = 'refusal' in failure;
  const isDeclined = !isRefused && !failure.sale.mayBeCharged;
  return (
    <CardStatus
      icon={CircleX}
      tone="red"
      title={t(isDeclined ? 'payments.card.declined' : 'payments.card.notPaid')}
      message={
        isRefused
          ? failure.refusal.message
          : t(
              isDeclined
                ? 'payments.card.declinedHint'
                : 'payments.card.notPaidHint',
            )
      }>
      <Button
        size="large"
        icon={Banknote}
        label={t('payments.card.takeCash')}
        onPress={() => onCash({replaces: isRefused ? attempt.localId : null})}
      />
      <Button
        variant="outlined"
        label={t('payments.card.anotherCard')}
        onPress={startOver}
      />
      {hasOthers && (
        <Button
          variant="outlined"
          label={t('payments.card.changeReader')}
          onPress={changeReader}
        />
      )}
      {back}
    </CardStatus>
  );
};
