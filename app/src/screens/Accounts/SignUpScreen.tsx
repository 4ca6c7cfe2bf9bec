import {accountRoutes} from '@ropeline/core/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignUpMutation} from '../../api/accounts';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {EntranceCard} from './EntranceCard';
import {MailSent} from './MailSent';
import {ReturnToSignIn} from './ReturnToSignIn';

export const SignUpScreen = () => {
  const {t} = useTranslation();
  const [signUp] = useSignUpMutation();
  const [email, setEmail] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: accountRoutes.signUp.body,
    defaults: {name: '', email: ''},
    onSubmit: async body => {
      await signUp({body}).unwrap();
      setEmail(body.email);
    },
  });

  if (email) {
    return (
      <MailSent
        message={t('accounts.signUp.sent', {email})}
        onRetry={() => setEmail(null)}
      />
    );
  }
  return (
    <EntranceCard
      title={t('accounts.signUp.title')}
      message={t('accounts.signUp.message')}>
      <TextField
        form={form}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('accounts.yourName')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
