import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useGo} from '../../navigation/useGo';

export const ReturnToSignIn = () => {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Button
      variant="outlined"
      label={t('accounts.backToSignIn')}
      onPress={go.back}
    />
  );
};
