import {
  reservationFields,
  type Reservation,
} from '@ropeline/core/contract/reservations';
import {wallClock} from '@ropeline/core/nights';
import {holdOf} from '@ropeline/core/reservations';
import {round, uniq} from 'es-toolkit';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {NumberField} from '../../components/form/NumberField';
import {SelectField} from '../../components/form/SelectField';
import type {SchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {useTonight} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {CapacityWarning} from './CapacityWarning';
import {useTableChoices} from './useTableChoices';

type Props = {
  form: SchemaForm<typeof reservationFields>;
  reservation?: Reservation;
};

const HOLD_CHOICES = [60, 90, 120, 180, 240, 300, 360, null];
const timingFields = reservationFields.pick({
  night: true,
  time: true,
  holdMinutes: true,
});

/** When a party sits, how many they are, and at which table. */
export const SeatingFields = ({form, reservation}: Props) => {
  const {t} = useTranslation();
  const venue = useVenue();
  const format = useFormat();
  const tonight = useTonight();
  const values = useWatch({control: form.control});
  const timing = timingFields.safeParse(values).data;
  const hold = timing && holdOf(timing, venue);
  const day = hold && wallClock(hold.startsAt, venue.timezone).date;
  const tables = useTableChoices(
    timing?.night ?? tonight,
    hold,
    reservation?.id,
  );
  const table = tables?.find(({value}) => value === values.tableId);

  const holds = uniq([...HOLD_CHOICES, reservation?.holdMinutes ?? null]).map(
    value => ({
      value,
      label:
        value === null
          ? t('reservations.editor.untilClosing')
          : t('reservations.editor.hours', {count: round(value / 60, 2)}),
    }),
  );

  return (
    <>
      <Columns minWidth={140}>
        <DateTimeField
          form={form}
          name="night"
          mode="date"
          label={t('terms.fields.night')}
        />
        <DateTimeField
          form={form}
          name="time"
          mode="time"
          label={t('terms.fields.time')}
          hint={
            day && day !== timing.night
              ? t('reservations.editor.afterMidnight', {day: format.night(day)})
              : undefined
          }
        />
      </Columns>
      <Columns minWidth={140}>
        <NumberField
          form={form}
          name="partySize"
          label={t('terms.fields.partySize')}
          unit={t('terms.peopleUnit')}
        />
        <SelectField
          form={form}
          name="holdMinutes"
          label={t('reservations.fields.holdMinutes')}
          options={holds}
        />
      </Columns>
      <SelectField
        form={form}
        name="tableId"
        optional
        label={t('reservations.fields.tableId')}
        hint={
          tables?.length === 0 ? t('reservations.editor.noTables') : undefined
        }
        options={tables ?? []}
      />
      {table?.heldFor && !form.busy && (
        <Notice
          tone="amber"
          title={t('reservations.editor.takenTitle', {label: table.label})}
          message={table.heldFor}
        />
      )}
      {table && (
        <CapacityWarning
          label={table.label}
          capacity={table.capacity}
          size={values.partySize ?? 0}
        />
      )}
    </>
  );
};
