import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import type {ShownSale} from './shownSale';

type Props = {sale: ShownSale};

export const RefundNotice = ({sale}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {refundStatus, refundedAt, refundedByName: name} = sale;

  if (refundStatus)
    return (
      <Notice
        tone={refundStatus === 'failed' ? 'red' : 'blue'}
        message={t(`sales.refundNotes.${refundStatus}`)}
      />
    );
  if (sale.status !== 'refunded' || !refundedAt) return null;
  const time = format.dateTime(refundedAt);
  return (
    <Notice
      tone="neutral"
      message={joinDetails(
        name
          ? t('sales.refundedBy', {time, name})
          : t('sales.refunded', {time}),
        sale.refundReason,
      )}
    />
  );
};
