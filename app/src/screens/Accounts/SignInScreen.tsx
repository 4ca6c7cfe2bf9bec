import {accountRoutes} from '@ropeline/core/contract/accounts';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {PasswordField} from '../../components/form/PasswordField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {Stack} from '../../components/Stack';
import {useDevice} from '../../device/useDevice';
import {useGo} from '../../navigation/useGo';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signIn} from '../../store/signIn';
import {EntranceCard} from './EntranceCard';
import {WaitingWork} from './WaitingWork';

export const SignInScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const expired = useAppSelector(state => state.session.expired);
  const form = useSchemaForm({
    schema: accountRoutes.signIn.body,
    defaults: {email: '', password: ''},
    onSubmit: credentials => dispatch(signIn(credentials)),
  });

  return (
    <EntranceCard
      title={t('accounts.signIn.title')}
      message={t('accounts.signIn.message')}>
      {expired && <Notice message={t('accounts.signIn.expired')} />}
      <WaitingWork />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('terms.fields.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('accounts.password')}
        enterKeyHint="go"
      />
      <Stack gap={8}>
        <SubmitButton form={form} label={t('accounts.signIn.title')} />
        <Button
          variant="quiet"
          size="small"
          label={t('accounts.signIn.forgot')}
          onPress={() => go.to('Reset')}
        />
        <Button
          variant="outlined"
          label={t('accounts.signUp.title')}
          onPress={() => go.to('SignUp')}
        />
        {device.serverUrl === null && (
          <Button
            variant="quiet"
            size="small"
            label={t('accounts.server.change')}
            onPress={() => go.to('ServerAddress')}
          />
        )}
      </Stack>
    </EntranceCard>
  );
};
