import {receiptNumber} from '@ropeline/core/charges';
import type {Sale} from '@ropeline/core/contract/sales';
import {useTranslation} from 'react-i18next';
import {factRows} from '../../components/factRows';
import {RowGroup} from '../../components/RowGroup';

type Props = {sale: Sale};

export const SaleFacts = ({sale}: Props) => {
  const {t} = useTranslation();
  const facts = factRows([
    [t('sales.fields.number'), receiptNumber(sale.id)],
    [
      t('sales.fields.method'),
      t(
        sale.staffConfirmed
          ? 'sales.ownTerminal'
          : `terms.methods.${sale.method}`,
      ),
    ],
    [t('terms.fields.cashier'), sale.memberName],
    [t('sales.fields.guest'), sale.guestName],
    [t('sales.fields.reference'), sale.paymentRef],
  ]);

  return <RowGroup>{facts}</RowGroup>;
};
