import {editableVenue} from '@ropeline/core/contract/venues';
import {decimalsOf, formatAmount} from '@ropeline/core/money';
import {useTranslation} from 'react-i18next';
import {useEditVenueMutation, useVenueDetailsQuery} from '../../api/venues';
import {FormScreen} from '../../components/form/FormScreen';
import {NumberField} from '../../components/form/NumberField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useGo} from '../../navigation/useGo';
import {useVenue} from '../../store/hooks';
import {VenueFields} from '../Accounts/VenueFields';

const twentyIn = (currency: string) =>
  formatAmount(20 * 10 ** decimalsOf(currency), currency);

export const EditVenueScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const venue = useVenue();
  const {data: details} = useVenueDetailsQuery();
  const [editVenue] = useEditVenueMutation();
  const form = useSchemaForm({
    schema: editableVenue,
    defaults: venue,
    onSubmit: async (_values, body) => {
      await editVenue({body}).unwrap();
      toast.success(t('settings.venue.saved'));
      go.back();
    },
  });

  const currency = form.watch('currency');

  return (
    <FormScreen
      form={form}
      title={t('settings.venue.title')}
      submitLabel={t('common.save')}>
      <VenueFields form={form} currencyLocked={details?.currencyLocked} />
      {currency !== venue.currency && (
        <Notice
          tone="amber"
          message={t('settings.venue.notConverted', {
            before: twentyIn(venue.currency),
            after: twentyIn(currency),
          })}
        />
      )}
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
