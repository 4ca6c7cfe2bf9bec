import {useTranslation} from 'react-i18next';
import {usePaymentOptionsQuery} from '../../api/payments';
import {useOnline, useVenue} from '../../store/hooks';

/** Why no card can be taken now, or null when one can. */
export const useCardObstacle = () => {
  const {t} = useTranslation();
  const online = useOnline();
  const venue = useVenue();
  const {data: options} = usePaymentOptionsQuery();
  const {ownTerminal} = options ?? venue;
  const hasGateway = options ? options.gateway : venue.paymentAccountId;

  if (!ownTerminal && !hasGateway) return t('payments.obstacle.notSetUp');
  if (!ownTerminal && options?.gateway?.readers.length === 0)
    return t('payments.obstacle.noReaders');
  return online ? null : t('payments.obstacle.offline');
};
