import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {EntranceCard} from './EntranceCard';
import {ReturnToSignIn} from './ReturnToSignIn';

type Props = {message: string; onRetry: () => void};

export const MailSent = ({message, onRetry}: Props) => {
  const {t} = useTranslation();
  return (
    <EntranceCard title={t('accounts.mailSent.title')} message={message}>
      <Notice tone="green" message={t('accounts.mailSent.next')} />
      <ReturnToSignIn />
      <Button
        variant="quiet"
        size="small"
        label={t('accounts.mailSent.retry')}
        onPress={onRetry}
      />
    </EntranceCard>
  );
};
