import {editableVenue} from '@ropeline/core/contract/venues';
import {useTranslation} from 'react-i18next';
import {useEditVenueMutation, useVenueDetailsQuery} from '../../api/venues';
import {FormScreen} from '../../components/form/FormScreen';
import {NumberField} from '../../components/form/NumberField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {useGo} from '../../navigation/useGo';
import {useVenue} from '../../store/hooks';
import {VenueFields} from '../Accounts/VenueFields';

export const EditVenueScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {data: details} = useVenueDetailsQuery();
  const [editVenue] = useEditVenueMutation();
  const form = useSchemaForm({
    schema: editableVenue,
    defaults: useVenue(),
    onSubmit: async body => {
      await editVenue({body}).unwrap();
      toast.success(t('settings.venue.saved'));
      go.back();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.venue.title')}
      submitLabel={t('common.save')}>
      <VenueFields form={form} currencyLocked={details?.currencyLocked} />
      <NumberField
        form={form}
        name="capacity"
        optional
        label={t('settings.venue.capacity')}
        unit={t('terms.peopleUnit')}
        hint={t('settings.venue.capacityHint')}
      />
    </FormScreen>
  );
};
