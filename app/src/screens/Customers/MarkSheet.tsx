import {
  customerRoutes,
  type Customer,
  type MarkKind,
} from '@ropeline/core/contract/customers';
import {useTranslation} from 'react-i18next';
import {
  useMarkCustomerMutation,
  useUnmarkCustomerMutation,
} from '../../api/customers';
import {Button} from '../../components/Button';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';

type Props = {customer: Customer; kind: MarkKind; onClose: () => void};

export const MarkSheet = ({
  customer: {id, name, phone, mark},
  kind,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const [markCustomer] = useMarkCustomerMutation();
  const [unmarkCustomer] = useUnmarkCustomerMutation();

  const form = useSchemaForm({
    schema: customerRoutes.mark.body,
    defaults: mark ?? {kind, reason: '', lastNight: null},
    onSubmit: async body => {
      await markCustomer({params: {id}, body}).unwrap();
      toast.success(t('customers.marks.saved'));
      onClose();
    },
  });
  const remove = useConfirmedAction(
    {
      title: t('customers.marks.removeTitle'),
      message: t('customers.marks.removeMessage', {name}),
      confirmLabel: t('common.remove'),
      danger: true,
    },
    async () => {
      await unmarkCustomer({params: {id}}).unwrap();
      toast.success(t('customers.marks.removed'));
      onClose();
    },
  );

  return (
    <FormSheet
      form={form}
      title={t('customers.marks.title')}
      subtitle={name}
      submitLabel={t('common.save')}
      onClose={onClose}>
      {!phone && <Notice tone="amber" message={t('customers.marks.noPhone')} />}
      <ChoiceField
        form={form}
        name="kind"
        label={t('customers.marks.kind')}
        options={[
          {value: 'vip', label: t('customers.marks.vip')},
          {value: 'banned', label: t('customers.marks.banned')},
        ]}
      />
      <TextField
        form={form}
        name="reason"
        label={t('terms.fields.reason')}
        hint={t('customers.marks.reasonHint')}
      />
      <DateTimeField
        form={form}
        name="lastNight"
        mode="date"
        optional
        label={t('customers.marks.lastNight')}
        hint={t('customers.marks.lastNightHint')}
      />
      {mark && (
        <Button
          variant="danger"
          label={t('customers.marks.remove')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </FormSheet>
  );
};
