import type {TicketDetail} from '@ropeline/core/contract/tickets';
import {
  isRefundable,
  isStanding,
  pricePaidFor,
} from '@ropeline/core/soldTickets';
import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  useRefundTicketMutation,
  useVoidTicketMutation,
} from '../../../api/tickets';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {MenuRow} from '../../../components/MenuRow';
import {RowGroup} from '../../../components/RowGroup';
import {useConfirmedAction} from '../../../components/useConfirm';
import {usePrinting} from '../../../components/usePrinting';
import {ticketReceipt} from '../../../printing/receipts';
import {useVenue} from '../../../store/hooks';
import {RefundButton} from '../../Sales/RefundButton';
import {SendSheet, type Channel} from './SendSheet';

type Props = {ticket: TicketDetail};

export const TicketActions = ({ticket}: Props) => {
  const {t} = useTranslation();
  const venue = useVenue();
  const {print, printing} = usePrinting();
  const [voidTicket] = useVoidTicketMutation();
  const [refundTicket] = useRefundTicketMutation();
  const [channel, setChannel] = useState<Channel | null>(null);
  const {id, sale, canResend, canText} = ticket;
  const canVoid = ticket.status === 'valid';

  const reprint = () =>
    print(
      ticketReceipt({
        ...ticket,
        venue,
        at: ticket.createdAt,
        startsAt: ticket.eventStartsAt,
        holderName: ticket.buyerName,
        priceCents: pricePaidFor(ticket),
        reprint: true,
      }),
    );
  const block = useConfirmedAction(
    {
      title: t('tickets.void.title'),
      message: t('tickets.void.message'),
      confirmLabel: t('tickets.void.action'),
      danger: true,
    },
    async () => {
      await voidTicket({params: {id}}).unwrap();
    },
  );

  return (
    <>
      {(isStanding(ticket) || (sale && isRefundable(sale))) && (
        <Inline>
          {isStanding(ticket) && (
            <Button
              icon={Printer}
              label={t('sales.reprint')}
              busy={printing}
              onPress={reprint}
              style={styles.half}
            />
          )}
          {sale && (
            <RefundButton
              sale={sale}
              send={body => refundTicket({params: {id}, body}).unwrap()}
            />
          )}
        </Inline>
      )}
      {(canResend || canVoid) && (
        <RowGroup>
          {canResend && (
            <MenuRow
              icon={Mail}
              label={t('tickets.send.email.action')}
              onPress={() => setChannel('email')}
            />
          )}
          {canText && (
            <MenuRow
              icon={MessageSquare}
              label={t('tickets.send.phone.action')}
              onPress={() => setChannel('phone')}
            />
          )}
          {canVoid && (
            <MenuRow
              icon={Ban}
              label={t('tickets.void.action')}
              detail={t('tickets.void.hint')}
              onPress={block.run}
            />
          )}
        </RowGroup>
      )}
      {channel && (
        <SendSheet
          ticket={ticket}
          channel={channel}
          onClose={() => setChannel(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({half: {flex: 1}});
