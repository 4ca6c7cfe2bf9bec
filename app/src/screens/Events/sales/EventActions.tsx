import type {VenueEvent} from '@ropeline/core/contract/events';
import {hasEnded} from '@ropeline/core/eventStates';
import {MINUTE_MS} from '@ropeline/core/nights';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useCloseEventMutation,
  useDeleteEventMutation,
} from '../../../api/events';
import {Button} from '../../../components/Button';
import {MenuRow} from '../../../components/MenuRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {toast} from '../../../components/toast';
import {useConfirmedAction} from '../../../components/useConfirm';
import {useGo} from '../../../navigation/useGo';
import {useNow} from '../../../store/clock';
import {CompSheet} from '../tickets/CompSheet';
import {CancelSheet} from './CancelSheet';
import {CopySheet} from './CopySheet';

type Props = {event: VenueEvent; onDeleted?: () => void};

const sheets = {comp: CompSheet, copy: CopySheet, cancel: CancelSheet};

export const EventActions = ({event, onDeleted}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const now = useNow(MINUTE_MS);
  const [closeEvent] = useCloseEventMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const [sheet, setSheet] = useState<keyof typeof sheets | null>(null);
  const OpenSheet = sheet && sheets[sheet];
  const {id, name, status} = event;
  const isOn = status !== 'cancelled';
  const canComp =
    isOn &&
    status !== 'draft' &&
    !hasEnded(event, now) &&
    event.ticketTypes.length > 0;
  const isDeletable =
    status === 'draft' && event.totals.sold + event.imported.count === 0;

  const close = useConfirmedAction(
    {
      title: t('events.close.title'),
      message: t('events.close.message'),
      confirmLabel: t('events.close.action'),
    },
    async () => {
      await closeEvent({params: {id}}).unwrap();
      toast.success(t('events.saleStates.closed'));
    },
  );
  const remove = useConfirmedAction(
    {
      title: t('events.delete.title'),
      message: t('events.delete.message', {name}),
      confirmLabel: t('common.delete'),
      danger: true,
    },
    async () => {
      await deleteEvent({params: {id}}).unwrap();
      toast.success(t('events.delete.done'));
      onDeleted?.();
    },
  );

  return (
    <Section title={t('events.manage')}>
      <RowGroup>
        {isOn && (
          <MenuRow
            icon={Pencil}
            label={t('events.editor.title')}
            onPress={() => go.to('EventEditor', {id})}
          />
        )}
        {canComp && (
          <MenuRow
            icon={Gift}
            label={t('tickets.comp.action')}
            detail={t('tickets.comp.hint')}
            onPress={() => setSheet('comp')}
          />
        )}
        {isOn && (
          <MenuRow
            icon={FileUp}
            label={t('events.import.action')}
            detail={t('events.import.hint')}
            onPress={() => go.to('TicketImport', {eventId: id})}
          />
        )}
        <MenuRow
          icon={CalendarPlus}
          label={t('events.copy.action')}
          onPress={() => setSheet('copy')}
        />
        {status === 'on_sale' && (
          <MenuRow
            icon={Lock}
            label={t('events.close.action')}
            detail={t('events.close.hint')}
            onPress={close.run}
          />
        )}
      </RowGroup>
      {isDeletable && (
        <Button
          icon={Trash}
          variant="danger"
          label={t('events.delete.action')}
          onPress={remove.run}
        />
      )}
      {isOn && !isDeletable && (
        <Button
          icon={Ban}
          variant="danger"
          label={t('events.cancel.action')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {OpenSheet && <OpenSheet event={event} onClose={() => setSheet(null)} />}
    </Section>
  );
};
