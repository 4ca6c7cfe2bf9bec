import {skipToken} from '@reduxjs/toolkit/query';
import {night as nightSchema} from '@ropeline/core/contract/fields';
import {parsePhone} from '@ropeline/core/phones';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';
import {useCustomerByPhoneQuery} from '../../api/customers';
import {Button} from '../../components/Button';
import {MarkNotice} from '../../components/MarkNotice';
import {Notice} from '../../components/Notice';
import {Stack} from '../../components/Stack';
import {useCan, useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {useDebounced} from '../../utils/useDebounced';

type Props = {
  /** The form's number and name, as typed so far. */
  phone?: string | null;
  name?: string;
  /** The night on which a mark must be in force. Left out, tonight. */
  night?: string | null;
  onUseName: (name: string) => void;
};

/** Goes under a form's phone field, and shows who has that number. */
export const KnownCustomer = ({phone, name, night, onUseName}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const mayLookUp = useCan('customers.lookUp');
  const number = parsePhone(useDebounced(phone ?? ''), useVenue().country);
  const {currentData} = useCustomerByPhoneQuery(
    mayLookUp && number
      ? {query: {phone: number, night: nightSchema.safeParse(night).data}}
      : skipToken,
  );
  const customer = currentData?.customer;
  if (!customer) return null;

  return (
    <Stack gap={8}>
      <Notice
        icon={UserCheck}
        title={customer.name}
        message={
          customer.lastVisit
            ? t('customers.known.visits', {
                count: customer.visits,
                night: format.date(customer.lastVisit),
              })
            : t('customers.known.noVisits')
        }
        action={
          name?.trim() !== customer.name && (
            <Button
              size="small"
              variant="outlined"
              label={t('customers.known.useName')}
              onPress={() => onUseName(customer.name)}
            />
          )
        }
      />
      {customer.mark && <MarkNotice mark={customer.mark} />}
    </Stack>
  );
};
