import type {VenueEvent} from '@ropeline/core/contract/events';
import {spanOf} from '@ropeline/core/eventTimes';
import {addNights} from '@ropeline/core/nights';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../../components/Columns';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {Notice} from '../../../components/Notice';
import {Stack} from '../../../components/Stack';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTonight} from '../../../store/clock';
import {useVenue} from '../../../store/hooks';
import {useFormat} from '../../../store/useFormat';
import {hoursForm, type EventForm} from './eventForm';

type Props = {form: EventForm; event?: VenueEvent};

const LONG_EVENT_DAYS = 2;

export const HoursFields = ({form, event}: Props) => {
  const {t} = useTranslation();
  const venue = useVenue();
  const format = useFormat();
  const tonight = useTonight();
  const values = useWatch({control: form.control});
  const hours = hoursForm.safeParse(values).data;
  const span = hours && spanOf(hours, venue);
  const isMoved =
    event && hours && event.totals.sold > 0 && hours.night !== event.night;

  const [isLong, setIsLong] = useState(Boolean(values.endDate));
  const setLong = (long: boolean) => {
    setIsLong(long);
    form.setValue(
      'endDate',
      long ? addNights(hours?.night ?? tonight, LONG_EVENT_DAYS) : null,
      {shouldDirty: true, shouldValidate: true},
    );
  };

  return (
    <Stack>
      <DateTimeField
        form={form}
        name="night"
        mode="date"
        label={t('events.editor.night')}
      />
      <Columns minWidth={130}>
        <DateTimeField
          form={form}
          name="startTime"
          mode="time"
          label={t('events.editor.startTime')}
        />
        <DateTimeField
          form={form}
          name="endTime"
          mode="time"
          label={t('events.editor.endTime')}
        />
      </Columns>
      <SwitchRow
        label={t('events.editor.isLong')}
        value={isLong}
        onChange={setLong}
      />
      {isLong && (
        <DateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t('events.editor.endDate')}
        />
      )}
      {span && (
        <Notice
          tone="neutral"
          icon={Clock}
          message={t('events.editor.span', {
            start: format.dateTime(span.startsAt),
            end: format.dateTime(span.endsAt),
          })}
        />
      )}
      {isMoved && <Notice tone="amber" message={t('events.editor.moved')} />}
    </Stack>
  );
};
