import type {TicketDetail} from '@ropeline/core/contract/tickets';
import {pricePaidFor} from '@ropeline/core/soldTickets';
import Contact from 'lucide-react-native/icons/contact';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import {factRows} from '../../../components/factRows';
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
  const facts = factRows([
    [t('terms.fields.email'), ticket.buyerEmail],
    [t('terms.fields.phone'), buyerPhone && format.phone(buyerPhone)],
    [t('tickets.fields.paid'), sale && format.money(pricePaidFor(ticket))],
    [t('tickets.fields.issued'), format.dateTime(ticket.createdAt)],
    [
      t('tickets.fields.checkedIn'),
      checkedInAt &&
        joinDetails(format.dateTime(checkedInAt), ticket.checkedInByName),
    ],
    [t('common.roles.promoter'), ticket.promoterName],
  ]);

  return (
    <RowGroup>
      {facts}
      {sale && (
        <MenuRow
          icon={ReceiptText}
          label={t('tickets.openSale')}
          onPress={() => go.to('Sale', {id: sale.id})}
        />
      )}
      {customerId !== null && (
        <MenuRow
          icon={Contact}
          label={t('tickets.openCustomer')}
          onPress={() => go.to('Customer', {id: customerId})}
        />
      )}
    </RowGroup>
  );
};
