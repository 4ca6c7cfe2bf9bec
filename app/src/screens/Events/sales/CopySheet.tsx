import {eventRoutes, type VenueEvent} from '@ropeline/core/contract/events';
import {addNights, nightsBetween} from '@ropeline/core/nights';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useCopyEventMutation} from '../../../api/events';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {toast} from '../../../components/toast';
import {useGo} from '../../../navigation/useGo';
import {useTonight} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';

type Props = {event: VenueEvent; onClose: () => void};

const WEEK = 7;

/** The same weekday, after both the event and tonight. */
const nextSuchNight = (night: string, tonight: string) => {
  const weeksPast = Math.floor(
    Math.max(nightsBetween(night, tonight), 0) / WEEK,
  );
  return addNights(night, (weeksPast + 1) * WEEK);
};

export const CopySheet = ({event, onClose}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const tonight = useTonight();
  const [copyEvent] = useCopyEventMutation();
  const form = useSchemaForm({
    schema: eventRoutes.copy.body,
    defaults: {localId: uuid(), night: nextSuchNight(event.night, tonight)},
    onSubmit: async body => {
      const {id, night} = await copyEvent({
        params: {id: event.id},
        body,
      }).unwrap();
      onClose();
      toast.success(t('events.copy.done', {night: format.night(night)}));
      go.to('TicketSales', {id});
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('events.copy.action')}
      subtitle={t('events.copy.hint')}
      submitLabel={t('events.copy.submit')}
      onClose={onClose}>
      <DateTimeField
        form={form}
        name="night"
        mode="date"
        label={t('events.editor.night')}
      />
    </FormSheet>
  );
};
