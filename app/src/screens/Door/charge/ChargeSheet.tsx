import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {SaleItem} from '@ropeline/core/contract/operations';
import {quoteRefusal, quoteSale} from '@ropeline/core/door/quotes';
import Banknote from 'lucide-react-native/icons/banknote';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useNow} from '../../../store/clock';
import {useHub} from '../hub/useHub';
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
  const {book} = useHub();
  const [localId] = useState(() => uuid());
  const [promotionId, setPromotionId] = useState(given.promotionId ?? null);
  const till = useTill(sale => {
    onPaid?.(sale);
    onClose();
  });

  const quote = quoteSale(book, {item, promotionId}, useNow());
  const {amountCents = 0, discountCents = 0, heads = 0} = quote?.figures ?? {};
  const refusal = quoteRefusal(quote, amountCents);
  const problem =
    refusal && !till.busy ? t(`queue.refusals.${refusal}`) : till.failure;
  const sheet = {title, subtitle, onClose};

  if (quote && !quote.isPriced) {
    return (
      <Sheet
        {...sheet}
        footer={
          <Button size="large" label={t('common.done')} onPress={onClose} />
        }>
        <Notice
          tone="neutral"
          title={t('door.charge.noCover')}
          message={t('door.charge.noCoverHint')}
        />
        <Total amountCents={0} discountCents={0} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <Total amountCents={amountCents} discountCents={discountCents} />
          <Button
            size="large"
            icon={Banknote}
            label={t(
              heads > 0 && amountCents === 0
                ? 'door.charge.free'
                : 'door.charge.cash',
            )}
            busy={till.busy}
            disabled={heads === 0 || refusal !== undefined}
            onPress={() =>
              till.takeCash({localId, item, promotionId, amountCents})
            }
          />
        </>
      }>
      {children}
      <PromotionPicker value={promotionId} onChange={setPromotionId} />
    </Sheet>
  );
};
