import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../components/useConfirm';
import {useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/signIn';

export const SignOutButton = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const label = t('accounts.signOut.action');

  const ask = useConfirmedAction(
    {
      title: t('accounts.signOut.title'),
      message: t('accounts.signOut.message'),
      confirmLabel: label,
      danger: true,
    },
    () => dispatch(signOut()),
  );

  return (
    <Button variant="outlined" icon={LogOut} label={label} onPress={ask.run} />
  );
};
