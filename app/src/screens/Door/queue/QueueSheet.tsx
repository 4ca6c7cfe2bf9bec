import {nightOf} from '@ropeline/core/nights';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Figures} from '../../../components/Figures';
import {MenuRow} from '../../../components/MenuRow';
import {Notice} from '../../../components/Notice';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Sheet} from '../../../components/Sheet';
import {useAction} from '../../../components/useAction';
import {useTonight} from '../../../store/clock';
import {selectPending, selectRefused} from '../../../store/doorSlice';
import {useAppSelector, useVenue} from '../../../store/hooks';
import {useFormat} from '../../../store/useFormat';
import {useDoor} from '../../../sync/useDoor';
import {OperationRow} from './OperationRow';
import {useIsOffline} from './useIsOffline';

type Props = {onClose: () => void};

const MOST_SHOWN = 30;

export const QueueSheet = ({onClose}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const venue = useVenue();
  const tonight = useTonight();
  const door = useDoor();
  const isOffline = useIsOffline();
  const pending = useAppSelector(selectPending);
  const refused = useAppSelector(selectRefused);
  const {syncedAt, storageFailed} = useAppSelector(state => state.door);
  const sync = useAction(async () => door?.syncNow());
  const dismissal = useAction(async (id: string) => door?.dismiss(id));

  const timeOf = (at: string) =>
    nightOf(at, venue) === tonight ? format.time(at) : format.dateTime(at);

  return (
    <Sheet
      title={t('queue.title')}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          icon={RefreshCw}
          label={t('queue.syncNow')}
          busy={sync.busy}
          onPress={sync.run}
        />
      }>
      {storageFailed ? (
        <Notice
          tone="red"
          icon={HardDrive}
          title={t('queue.storageFull')}
          message={t('queue.storageFullHint')}
        />
      ) : (
        <Notice
          tone={isOffline ? 'amber' : 'green'}
          icon={isOffline ? CloudOff : CloudCheck}
          title={t(isOffline ? 'queue.offlineTitle' : 'queue.onlineTitle')}
          message={t(isOffline ? 'queue.offlineHint' : 'queue.onlineHint')}
        />
      )}
      <Figures
        figures={[
          [t('queue.pending'), pending.length],
          [t('queue.lastSync'), syncedAt ? timeOf(syncedAt) : t('queue.never')],
        ]}
      />
      {refused.length > 0 && (
        <Section title={t('queue.refused')} detail={t('queue.refusedHint')}>
          <RowGroup>
            {refused.slice(0, MOST_SHOWN).map(({operation, refusal}) => (
              <OperationRow
                key={operation.localId}
                operations={[operation]}
                refusal={refusal}
                action={
                  <Button
                    variant="quiet"
                    size="small"
                    label={t('queue.dismiss')}
                    onPress={() => dismissal.run(operation.localId)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pending.length > 0 && (
        <Section title={t('queue.waiting')}>
          <RowGroup>
            {pending
              .slice(-MOST_SHOWN)
              .reverse()
              .map(operations => (
                <OperationRow
                  key={operations[0].localId}
                  operations={operations}
                />
              ))}
            {pending.length > MOST_SHOWN && (
              <MenuRow
                label={t('queue.more', {count: pending.length - MOST_SHOWN})}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
};
