import type {TicketDetail} from '@ropeline/core/contract/tickets';
import {pricePaidFor} from '@ropeline/core/soldTickets';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/DetailRow';
import {MenuRow} from '../../../components/MenuRow';
import {RowGroup} from '../../../components/RowGroup';
import {useGo} from '../../../navigation/useGo';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';

type Props = {ticket: TicketDetail};

export const TicketFacts = ({ticket}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {buyerPhone, checkedInAt, customerId, sale} = ticket;
  const facts = [
    ['email', ticket.buyerEmail],
    ['phone', buyerPhone && format.phone(buyerPhone)],
    ['paid', sale && format.money(pricePaidFor(ticket))],
    ['issued', format.dateTime(ticket.createdAt)],
    [
      'checkedIn',
      checkedInAt &&
        joinDetails(format.dateTime(checkedInAt), ticket.checkedInByName),
    ],
    ['promoter', ticket.promoterName],
  ] as const;

  return (
    <RowGroup>
      {facts.map(([fact, value]) =>
        value ? (
          <DetailRow
            key={fact}
            label={t(`tickets.fields.${fact}`)}
            value={value}
          />
        ) : null,
      )}
      {sale && (
        <MenuRow
          label={t('tickets.openSale')}
          onPress={() => go.to('Sale', {id: sale.id})}
        />
      )}
      {customerId !== null && (
        <MenuRow
          label={t('tickets.openCustomer')}
          onPress={() => go.to('Customer', {id: customerId})}
        />
      )}
    </RowGroup>
  );
};
