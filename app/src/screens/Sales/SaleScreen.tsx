import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {SalePane} from './SalePane';

export const SaleScreen = ({route}: RouteProps<'Sale'>) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('sales.detailTitle')}>
      <SalePane id={route.params.id} />
    </Screen>
  );
};
