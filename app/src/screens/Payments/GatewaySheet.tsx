import {paymentRoutes} from '@ropeline/core/contract/payments';
import {useTranslation} from 'react-i18next';
import {useConnectGatewayMutation} from '../../api/payments';
import {FormSheet} from '../../components/form/FormSheet';
import {PasswordField} from '../../components/form/PasswordField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';

type Props = {accountId?: string; onClose: () => void};

export const GatewaySheet = ({accountId = '', onClose}: Props) => {
  const {t} = useTranslation();
  const [connect] = useConnectGatewayMutation();
  const form = useSchemaForm({
    schema: paymentRoutes.connectGateway.body,
    defaults: {accountId, key: '', password: ''},
    onSubmit: async body => {
      await connect({body}).unwrap();
      toast.success(t('payments.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('payments.gateway.connect')}
      submitLabel={t('payments.gateway.submit')}
      onClose={onClose}>
      <TextField
        form={form}
        name="accountId"
        kind="code"
        autoFocus
        label={t('payments.gateway.accountId')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('key')}
      />
      <PasswordField
        form={form}
        name="key"
        autoComplete="new-password"
        label={t('payments.gateway.key')}
        hint={t('payments.gateway.keyHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('payments.password')}
        hint={t('payments.passwordHint')}
      />
    </FormSheet>
  );
};
