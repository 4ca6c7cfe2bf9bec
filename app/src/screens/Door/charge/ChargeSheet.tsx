import {usePreventRemove} from '@react-navigation/native';
import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {SaleItem} from '@ropeline/core/contract/operations';
import {quoteRefusal} from '@ropeline/core/door/quotes';
import {noop} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useFormat} from '../../../store/useFormat';
import {CardPayment} from '../../Payments/CardPayment';
import {NoCoverSheet} from './NoCoverSheet';
import {PayButtons} from './PayButtons';
import {PromotionPicker} from './PromotionPicker';
import {Total} from './Total';
import {useTill} from './useTill';

export type ChargeProps = {
  promotionId?: string | null;
  onPaid?: (sale: DoorSale) => void;
  onClose: () => void;
};

type Props = ChargeProps & {
  title: string;
  subtitle?: string;
  item: SaleItem;
  /** The controls that make up the item. */
  children: ReactNode;
};

export const ChargeSheet = ({
  title,
  subtitle,
  item,
  children,
  onPaid,
  onClose,
  ...given
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [promotionId, setPromotionId] = useState(given.promotionId ?? null);
  const till = useTill({item, promotionId}, sale => {
    onPaid?.(sale);
    onClose();
  });

  // A browser's Back button would cancel the card.
  usePreventRemove(till.card !== null, noop);

  const {quote, formerCents} = till;
  const {amountCents = 0, discountCents = 0, heads = 0} = quote?.figures ?? {};
  const refusal = quoteRefusal(quote, amountCents);
  const problem = refusal ? t(`queue.refusals.${refusal}`) : till.failure;
  const sheet = {title, subtitle, onClose};

  if (till.card) {
    // Only the card's own buttons end it, so that a stray tap cancels nothing.
    return (
      <Sheet title={title} subtitle={subtitle}>
        <CardPayment {...till.card} />
      </Sheet>
    );
  }

  if (quote && !quote.isPriced) return <NoCoverSheet {...sheet} />;

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {problem && !till.busy && <Notice tone="red" message={problem} />}
          {formerCents !== null && (
            <Notice
              tone="amber"
              message={t('door.charge.priceChanged', {
                amount: format.money(formerCents),
              })}
            />
          )}
          <Total amountCents={amountCents} discountCents={discountCents} />
          <PayButtons
            isFree={heads > 0 && amountCents === 0}
            busy={till.busy}
            disabled={heads === 0 || refusal !== undefined}
            onCash={till.takeCash}
            onCard={till.takeCard}
          />
        </>
      }>
      {children}
      <PromotionPicker value={promotionId} onChange={setPromotionId} />
    </Sheet>
  );
};
