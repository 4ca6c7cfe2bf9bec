import type {VenueEvent} from '@ropeline/core/contract/events';
import {orderRoutes} from '@ropeline/core/contract/orders';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useCompTicketsMutation} from '../../../api/tickets';
import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/form/FormSheet';
import {NumberField} from '../../../components/form/NumberField';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {ShareLink} from '../../../components/ShareLink';
import {Sheet} from '../../../components/Sheet';
import {useFormat} from '../../../store/useFormat';

type Props = {event: VenueEvent; onClose: () => void};

export const CompSheet = ({event, onClose}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [compTickets, {data: order}] = useCompTicketsMutation();
  const form = useSchemaForm({
    schema: orderRoutes.comp.body,
    defaults: {
      localId: uuid(),
      ticketTypeId: event.ticketTypes.find(type => type.remaining > 0)?.id,
      quantity: 1,
      name: '',
      email: '',
      phone: '',
    },
    onSubmit: body => compTickets({params: {id: event.id}, body}).unwrap(),
  });

  if (order)
    return (
      <Sheet
        title={t('tickets.comp.done', {name: form.getValues('name')})}
        subtitle={t('tickets.comp.doneHint')}
        onClose={onClose}
        footer={
          <Button
            variant="outlined"
            label={t('common.done')}
            onPress={onClose}
          />
        }>
        <ShareLink title={event.name} url={order.orderUrl} />
      </Sheet>
    );

  return (
    <FormSheet
      form={form}
      title={t('tickets.comp.action')}
      subtitle={event.name}
      submitLabel={t('tickets.comp.submit')}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('tickets.fields.name')}
      />
      <SelectField
        form={form}
        name="ticketTypeId"
        label={t('terms.fields.ticketType')}
        options={event.ticketTypes.map(({id, name, remaining}) => ({
          value: id,
          label: name,
          detail: t('tickets.comp.left', {number: format.count(remaining)}),
        }))}
      />
      <NumberField
        form={form}
        name="quantity"
        label={t('terms.fields.quantity')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        optional
        label={t('terms.fields.email')}
        hint={t('tickets.comp.emailHint')}
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        optional
        label={t('terms.fields.phone')}
      />
    </FormSheet>
  );
};
