import {
  accountRoutes,
  MIN_PASSWORD_LENGTH,
} from '@ropeline/core/contract/accounts';
import {useTranslation} from 'react-i18next';
import {useChangePasswordMutation} from '../../api/accounts';
import {FormSheet} from '../../components/form/FormSheet';
import {PasswordField} from '../../components/form/PasswordField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';

type Props = {onClose: () => void};

export const PasswordSheet = ({onClose}: Props) => {
  const {t} = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: accountRoutes.changePassword.body,
    defaults: {currentPassword: '', newPassword: ''},
    onSubmit: async body => {
      await changePassword({body}).unwrap();
      toast.success(t('settings.password.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.password.title')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <PasswordField
        form={form}
        name="currentPassword"
        autoFocus
        label={t('settings.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        form={form}
        name="newPassword"
        autoComplete="new-password"
        label={t('settings.password.new')}
        hint={t('settings.password.length', {least: MIN_PASSWORD_LENGTH})}
      />
    </FormSheet>
  );
};
