import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {checkServer, serverAddress} from '../../api/serverAddress';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useGo} from '../../navigation/useGo';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {serverChosen} from '../../store/sessionSlice';
import {EntranceCard} from './EntranceCard';
import {ReturnToSignIn} from './ReturnToSignIn';

const schema = z.object({address: serverAddress});

export const ServerAddressScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.session.serverUrl);
  const form = useSchemaForm({
    schema,
    defaults: {address: current ?? ''},
    onSubmit: async ({address}) => {
      await checkServer(address);
      if (address === current) go.back();
      else dispatch(serverChosen(address));
    },
  });

  return (
    <EntranceCard
      title={t('accounts.server.title')}
      message={t('accounts.server.message')}>
      <TextField
        form={form}
        name="address"
        kind="url"
        label={t('accounts.server.address')}
        placeholder={t('accounts.server.example')}
      />
      <SubmitButton form={form} label={t('accounts.server.connect')} />
      {current !== null && <ReturnToSignIn />}
    </EntranceCard>
  );
};
