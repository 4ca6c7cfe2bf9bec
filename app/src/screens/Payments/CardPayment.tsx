import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../../api/failure';
import {usePaymentOptionsQuery} from '../../api/payments';
import {Button} from '../../components/Button';
import {CardStatus} from './CardStatus';
import {CardSteps, type CardPaymentProps} from './CardSteps';

/** Takes a card at the door, from the moment it is mounted. */
export const CardPayment = (props: CardPaymentProps) => {
  const {t} = useTranslation();
  const {data: options, error} = usePaymentOptionsQuery();
  if (options) return <CardSteps {...props} options={options} />;
  return (
    <CardStatus
      icon={error && WifiOff}
      title={t('payments.card.checking')}
      message={error ? messageOf(error) : t('payments.card.checkingHint')}>
      <Button
        variant="outlined"
        label={t('common.cancel')}
        onPress={props.onClose}
      />
    </CardStatus>
  );
};
