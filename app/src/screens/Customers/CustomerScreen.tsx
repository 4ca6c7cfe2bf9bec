import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {CustomerDetail} from './CustomerDetail';

export const CustomerScreen = ({route}: RouteProps<'Customer'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('customers.profile.title')} scroll={false}>
      <CustomerDetail id={route.params.id} />
    </Screen>
  );
};
