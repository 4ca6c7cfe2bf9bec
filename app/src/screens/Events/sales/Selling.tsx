import type {VenueEvent} from '@ropeline/core/contract/events';
import {hasEnded} from '@ropeline/core/eventStates';
import {MINUTE_MS} from '@ropeline/core/nights';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {usePublishEventMutation} from '../../../api/events';
import {usePaymentOptionsQuery} from '../../../api/payments';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ShareLink} from '../../../components/ShareLink';
import {toast} from '../../../components/toast';
import {useAction} from '../../../components/useAction';
import {useGo} from '../../../navigation/useGo';
import {useNow} from '../../../store/clock';

type Props = {event: VenueEvent};

/** The checkout link, or what stands between the event and its buyers. */
export const Selling = ({event}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const now = useNow(MINUTE_MS);
  const {data: payments} = usePaymentOptionsQuery();
  const [publishEvent] = usePublishEventMutation();
  const {id, name, status, checkoutUrl, ticketTypes} = event;
  const publish = useAction(async () => {
    await publishEvent({params: {id}}).unwrap();
    toast.success(t('events.publish.done'));
  });

  if (status !== 'draft' && hasEnded(event, now)) return null;
  const needsGateway =
    payments?.gateway === null && ticketTypes.some(type => type.priceCents > 0);

  return (
    <>
      {needsGateway && (
        <Notice
          tone="amber"
          title={t('events.noGateway.title')}
          message={t('events.noGateway.message')}
          action={
            <Button
              variant="outlined"
              size="small"
              label={t('events.noGateway.action')}
              onPress={() => go.to('PaymentSettings')}
            />
          }
        />
      )}
      {(status === 'draft' || status === 'closed') && (
        <Card
          tinted
          title={t(`events.publish.${status}.title`)}
          detail={t(`events.publish.${status}.message`)}>
          <Button
            icon={Send}
            label={t(`events.publish.${status}.action`)}
            busy={publish.busy}
            onPress={publish.run}
          />
        </Card>
      )}
      {status === 'on_sale' &&
        checkoutUrl !== null &&
        ticketTypes.length > 0 && (
          <Card title={t('events.link.title')} detail={t('events.link.hint')}>
            <ShareLink title={name} url={checkoutUrl} />
          </Card>
        )}
    </>
  );
};
