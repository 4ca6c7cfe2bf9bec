import {
  paymentMethod,
  saleKind,
  saleStatus,
} from '@ropeline/core/contract/enums';
import type {SaleFilters} from '@ropeline/core/contract/sales';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SelectBox} from '../../components/form/SelectBox';
import {Sheet} from '../../components/Sheet';
import {useCan} from '../../store/hooks';
import {useCashiers} from './useCashiers';

type Props = {
  filters: SaleFilters;
  onChange: (filters: SaleFilters) => void;
  onClose: () => void;
};

export const SaleFilterSheet = ({filters, onChange, onClose}: Props) => {
  const {t} = useTranslation();
  const seesAll = useCan('sales.all');
  const cashiers = useCashiers();
  const all = {value: undefined, label: t('common.all')};

  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <SelectBox
        label={t('sales.fields.kind')}
        options={[
          all,
          ...saleKind.options.map(value => ({
            value,
            label: t(`sales.kinds.${value}`),
          })),
        ]}
        value={filters.kind}
        onChange={kind => onChange({...filters, kind})}
      />
      <SelectBox
        label={t('sales.fields.method')}
        options={[
          all,
          ...paymentMethod.options.map(value => ({
            value,
            label: t(`terms.methods.${value}`),
          })),
        ]}
        value={filters.method}
        onChange={method => onChange({...filters, method})}
      />
      <SelectBox
        label={t('sales.fields.status')}
        options={[
          all,
          ...saleStatus.options.map(value => ({
            value,
            label: t(`sales.statuses.${value}`),
          })),
        ]}
        value={filters.status}
        onChange={status => onChange({...filters, status})}
      />
      {seesAll && (
        <SelectBox
          label={t('terms.fields.cashier')}
          options={[all, ...cashiers]}
          value={filters.memberId}
          onChange={memberId => onChange({...filters, memberId})}
        />
      )}
    </Sheet>
  );
};
