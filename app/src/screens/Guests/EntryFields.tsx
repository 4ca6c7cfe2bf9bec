import type {entryFields} from '@ropeline/core/contract/guests';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {NumberField} from '../../components/form/NumberField';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import type {SchemaForm} from '../../components/form/useSchemaForm';
import {MarkNotice} from '../../components/MarkNotice';
import {Stack} from '../../components/Stack';
import {useCan} from '../../store/hooks';
import {KnownCustomer} from '../Customers/KnownCustomer';
import {PromoterBox} from '../Promoters/PromoterBox';
import {RemoveEntryButton} from './RemoveEntryButton';
import type {EntryFormProps} from './useEntryForm';

type Props = Omit<EntryFormProps, 'night'> & {
  form: SchemaForm<typeof entryFields>;
};

const AS_TYPED = {shouldDirty: true, shouldValidate: true};

export const EntryFields = ({form, entry, onDone}: Props) => {
  const {t} = useTranslation();
  const isVenueStaff = useCan('guests.all');
  const {name, phone, night, allTime, comp, promoterMemberId} = form.watch();
  return (
    <Stack>
      <Columns minWidth={220} max={2}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('terms.fields.name')}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          label={t('terms.fields.phone')}
          optional
        />
      </Columns>
      <KnownCustomer
        phone={phone}
        name={name}
        night={night}
        onUseName={known => form.setValue('name', known, AS_TYPED)}
      />
      {entry?.mark && !entry.phone && <MarkNotice mark={entry.mark} />}
      <Columns minWidth={150} max={2}>
        <NumberField
          form={form}
          name="partySize"
          label={t('terms.fields.partySize')}
          hint={
            entry?.arrivedCount
              ? t('guests.fields.arrivedHint', {count: entry.arrivedCount})
              : t('guests.fields.partySizeHint')
          }
        />
        {!(allTime && night) && (
          <DateTimeField
            form={form}
            name="night"
            mode="date"
            label={t('terms.fields.night')}
          />
        )}
      </Columns>
      <PromoterBox
        value={promoterMemberId}
        onChange={id => form.setValue('promoterMemberId', id, AS_TYPED)}
      />
      <SwitchField
        form={form}
        name="comp"
        label={t('guests.fields.comp')}
        hint={t('guests.fields.compHint')}
      />
      {comp && (
        <DateTimeField
          form={form}
          name="compUntil"
          mode="time"
          label={t('guests.fields.compUntil')}
          hint={t('guests.fields.compUntilHint')}
          optional
        />
      )}
      {isVenueStaff && (
        <SwitchField
          form={form}
          name="allTime"
          label={t('guests.fields.allTime')}
          hint={t('guests.fields.allTimeHint')}
        />
      )}
      <TextField
        form={form}
        name="note"
        kind="note"
        label={t('terms.fields.note')}
        optional
      />
      {entry && (entry.allTime || entry.arrivedCount === 0) && (
        <RemoveEntryButton
          entry={entry}
          onConfirmed={() => form.reset()}
          onRemoved={onDone}
        />
      )}
    </Stack>
  );
};
