import type {Ticket} from '@ropeline/core/contract/tickets';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {PersonRow} from '../../../components/PersonRow';
import {useGo} from '../../../navigation/useGo';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {TicketStatusChip} from './TicketStatusChip';

type Props = {ticket: Ticket};

export const BuyerRow = memo(({ticket}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, buyerName, buyerPhone, buyerEmail, origin} = ticket;
  const originName = t(`tickets.origins.${origin}`);

  return (
    <PersonRow
      name={buyerName || originName}
      detail={joinDetails(
        ticket.typeName,
        buyerName && origin !== 'presale' && originName,
        buyerEmail ??
          (buyerPhone
            ? format.phone(buyerPhone)
            : format.dateTime(ticket.createdAt)),
      )}
      trailing={<TicketStatusChip status={ticket.status} />}
      onPress={() => go.to('Ticket', {id})}
    />
  );
});
