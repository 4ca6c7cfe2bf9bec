import type {VenueEvent} from '@ropeline/core/contract/events';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  useCancelEventMutation,
  useRefundEventMutation,
} from '../../../api/events';
import {FormSheet} from '../../../components/form/FormSheet';
import {SwitchField} from '../../../components/form/SwitchField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {Text} from '../../../components/Text';

type Props = {event: VenueEvent; onClose: () => void};

const cancellation = z.object({refund: z.boolean()});

export const CancelSheet = ({event, onClose}: Props) => {
  const {t} = useTranslation();
  const [cancelEvent] = useCancelEventMutation();
  const [refundEvent] = useRefundEventMutation();
  const hasRevenue = event.totals.revenueCents > 0;
  const form = useSchemaForm({
    schema: cancellation,
    defaults: {refund: true},
    onSubmit: async ({refund}) => {
      const params = {id: event.id};
      await cancelEvent({params}).unwrap();
      if (refund) await refundEvent({params}).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      danger
      form={form}
      title={t('events.cancel.title')}
      subtitle={event.name}
      submitLabel={t('events.cancel.action')}
      onClose={onClose}>
      <Text>{t('events.cancel.warning')}</Text>
      {hasRevenue && (
        <SwitchField
          form={form}
          name="refund"
          label={t('events.cancel.refund')}
          hint={t('events.cancel.refundHint')}
        />
      )}
    </FormSheet>
  );
};
