import {orderRoutes} from '@ropeline/core/contract/orders';
import type {TicketDetail} from '@ropeline/core/contract/tickets';
import {useTranslation} from 'react-i18next';
import {
  useResendTicketMutation,
  useTextTicketMutation,
} from '../../../api/tickets';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {toast} from '../../../components/toast';

const address = orderRoutes.resend.body.extend(orderRoutes.text.body.shape);
export type Channel = keyof typeof address.shape;

type Props = {ticket: TicketDetail; channel: Channel; onClose: () => void};

export const SendSheet = ({ticket, channel, onClose}: Props) => {
  const {t} = useTranslation();
  const [resendTicket] = useResendTicketMutation();
  const [textTicket] = useTextTicketMutation();
  const byMail = channel === 'email';
  const form = useSchemaForm({
    schema: address,
    defaults: {
      [channel]: (byMail ? ticket.buyerEmail : ticket.buyerPhone) ?? '',
    },
    onSubmit: async body => {
      const send = byMail ? resendTicket : textTicket;
      await send({params: {id: ticket.id}, body}).unwrap();
      onClose();
      toast.success(t(`tickets.send.${channel}.done`));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`tickets.send.${channel}.action`)}
      subtitle={ticket.buyerName}
      submitLabel={t('tickets.send.submit')}
      onClose={onClose}>
      <TextField
        form={form}
        name={channel}
        kind={channel}
        label={t(`terms.fields.${channel}`)}
        hint={t(`tickets.send.${channel}.hint`)}
      />
    </FormSheet>
  );
};
