import {receiptNumber} from '@ropeline/core/charges';
import type {Sale} from '@ropeline/core/contract/sales';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../components/DetailRow';
import {RowGroup} from '../../components/RowGroup';

type Props = {sale: Sale};

export const SaleFacts = ({sale}: Props) => {
  const {t} = useTranslation();
  const facts = [
    ['number', receiptNumber(sale.id)],
    [
      'method',
      t(
        sale.staffConfirmed
          ? 'sales.ownTerminal'
          : `sales.methods.${sale.method}`,
      ),
    ],
    ['cashier', sale.memberName],
    ['guest', sale.guestName],
    ['reference', sale.paymentRef],
  ] as const;

  return (
    <RowGroup>
      {facts.map(([fact, value]) =>
        value ? (
          <DetailRow
            key={fact}
            label={t(`sales.fields.${fact}`)}
            value={value}
          />
        ) : null,
      )}
    </RowGroup>
  );
};
