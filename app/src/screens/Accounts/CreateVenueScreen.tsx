import {
  DEFAULT_NIGHT_CUTOFF,
  editableVenue,
} from '@ropeline/core/contract/venues';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useCreateVenueMutation} from '../../api/venues';
import {FormScreen} from '../../components/form/FormScreen';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Text} from '../../components/Text';
import {useAppDispatch} from '../../store/hooks';
import {venueOpened} from '../../store/sessionSlice';
import {guessPlace, usualFor} from './places';
import {VenueFields} from './VenueFields';

export const CreateVenueScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [createVenue] = useCreateVenueMutation();
  const [localId] = useState(() => uuid());
  const form = useSchemaForm({
    schema: editableVenue,
    defaults: {
      ...guessPlace(),
      name: '',
      nightCutoff: DEFAULT_NIGHT_CUTOFF,
      capacity: null,
    },
    onSubmit: async ({capacity, ...body}) =>
      dispatch(
        venueOpened(await createVenue({body: {...body, localId}}).unwrap()),
      ),
  });

  const {watch, setValue} = form;
  const country = watch('country');
  useEffect(() => {
    if (!country) return;
    const usual = usualFor(country);
    for (const field of ['timezone', 'currency'] as const) {
      setValue(field, usual[field], {shouldValidate: usual[field] !== ''});
    }
  }, [country, setValue]);

  return (
    <FormScreen
      form={form}
      title={t('accounts.createVenue.title')}
      submitLabel={t('accounts.createVenue.title')}>
      <Text tone="secondary">{t('accounts.createVenue.message')}</Text>
      <VenueFields form={form} />
    </FormScreen>
  );
};
