import {withPassword} from '@ropeline/core/contract/payments';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components/form/FormSheet';
import {PasswordField} from '../../components/form/PasswordField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';

type Props = {
  change: 'disconnect' | 'terminalOn' | 'terminalOff';
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
};

export const ConfirmChangeSheet = ({change, onConfirm, onClose}: Props) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: withPassword,
    defaults: {password: ''},
    onSubmit: async ({password}) => {
      await onConfirm(password);
      toast.success(t('payments.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`payments.${change}.title`)}
      submitLabel={t(`payments.${change}.action`)}
      danger={change !== 'terminalOn'}
      onClose={onClose}>
      <Text tone="secondary">{t(`payments.${change}.effect`)}</Text>
      <PasswordField
        form={form}
        name="password"
        autoFocus
        label={t('payments.password')}
        hint={t('payments.passwordHint')}
      />
    </FormSheet>
  );
};
