import {useTranslation} from 'react-i18next';
import {
  useEventRefundsQuery,
  useRefundEventMutation,
} from '../../../api/events';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {QueryFallback} from '../../../components/QueryFallback';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useAction} from '../../../components/useAction';
import {useConfirm} from '../../../components/useConfirm';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';

type Props = {eventId: string};

const POLL_MS = 2000;

/** A cancelled event's refunds: how far they have come, and what is left. */
export const EventRefunds = ({eventId}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const params = {id: eventId};
  const query = useEventRefundsQuery({params});
  useEventRefundsQuery(
    {params},
    {skip: !query.currentData?.running, pollingInterval: POLL_MS},
  );
  const [refundEvent] = useRefundEventMutation();
  const refund = useAction(async (amountCents: number) => {
    const confirmed = await confirm({
      title: t('events.refunds.confirm', {amount: format.money(amountCents)}),
      message: t('events.refunds.confirmMessage'),
      confirmLabel: t('sales.refund.action'),
      danger: true,
    });
    if (confirmed) await refundEvent({params}).unwrap();
  });

  if (!query.currentData) return <QueryFallback query={query} />;
  const {
    running,
    total,
    totalCents,
    refunded,
    refundedCents,
    failed,
    inPerson,
  } = query.currentData;
  const isComplete = refunded === total;
  const progress = t('events.refunds.progress', {
    refunded: format.count(refunded),
    total: format.count(total),
  });

  return (
    <Card
      title={t('events.refunds.title')}
      detail={total > 0 ? progress : t('events.refunds.none')}
      action={
        isComplete
          ? total > 0 && (
              <Chip tone="green" label={t('events.refunds.complete')} />
            )
          : running && <Chip tone="blue" label={t('events.refunds.running')} />
      }>
      {total > 0 && (
        <Stack gap={8}>
          <ProgressBar
            label={progress}
            value={refunded}
            max={total}
            tone={isComplete ? 'green' : undefined}
          />
          <Text variant="small" tone="secondary" figures>
            {joinDetails(
              t('events.refunds.amounts', {
                refunded: format.money(refundedCents),
                total: format.money(totalCents),
              }),
              running && t('events.refunds.runningHint'),
            )}
          </Text>
        </Stack>
      )}
      {failed > 0 && (
        <Notice
          tone="red"
          message={t('events.refunds.failed', {count: failed})}
        />
      )}
      {inPerson > 0 && (
        <Notice message={t('events.refunds.inPerson', {count: inPerson})} />
      )}
      {!isComplete && !running && (
        <Button
          label={t(
            failed > 0 ? 'events.refunds.resume' : 'events.cancel.refund',
          )}
          busy={refund.busy}
          onPress={() => refund.run(totalCents - refundedCents)}
        />
      )}
    </Card>
  );
};
