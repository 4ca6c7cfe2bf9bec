import {accountRoutes} from '@ropeline/core/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useResetPasswordMutation} from '../../api/accounts';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {EntranceCard} from './EntranceCard';
import {MailSent} from './MailSent';
import {ReturnToSignIn} from './ReturnToSignIn';

export const ResetScreen = () => {
  const {t} = useTranslation();
  const [resetPassword] = useResetPasswordMutation();
  const [email, setEmail] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: accountRoutes.reset.body,
    defaults: {email: ''},
    onSubmit: async body => {
      await resetPassword({body}).unwrap();
      setEmail(body.email);
    },
  });

  if (email) {
    return (
      <MailSent
        message={t('accounts.reset.sent', {email})}
        onRetry={() => setEmail(null)}
      />
    );
  }
  return (
    <EntranceCard
      title={t('accounts.reset.title')}
      message={t('accounts.reset.message')}>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('terms.fields.email')}
      />
      <SubmitButton form={form} label={t('accounts.sendLink')} />
      <ReturnToSignIn />
    </EntranceCard>
  );
};
