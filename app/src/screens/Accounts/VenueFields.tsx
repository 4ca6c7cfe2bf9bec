import type {editableVenue} from '@ropeline/core/contract/venues';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../components/form/DateTimeField';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import type {SchemaForm} from '../../components/form/useSchemaForm';
import {countryOptions, currencyOptions, zoneOptions} from './places';

type Props = {form: SchemaForm<typeof editableVenue>; currencyLocked?: boolean};

export const VenueFields = ({form, currencyLocked}: Props) => {
  const {t} = useTranslation();
  const [countries] = useState(countryOptions);
  const [zones] = useState(zoneOptions);
  const [currencies] = useState(currencyOptions);
  return (
    <>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('accounts.venue.name')}
      />
      <SelectField
        form={form}
        name="country"
        options={countries}
        label={t('accounts.venue.country')}
        hint={t('accounts.venue.countryHint')}
      />
      <SelectField
        form={form}
        name="timezone"
        options={zones}
        label={t('accounts.venue.timezone')}
      />
      <SelectField
        form={form}
        name="currency"
        options={currencies}
        disabled={currencyLocked}
        label={t('accounts.venue.currency')}
        hint={t(
          currencyLocked
            ? 'accounts.venue.currencyLocked'
            : 'accounts.venue.currencyHint',
        )}
      />
      <DateTimeField
        form={form}
        name="nightCutoff"
        mode="time"
        label={t('accounts.venue.nightCutoff')}
        hint={t('accounts.venue.nightCutoffHint')}
      />
    </>
  );
};
