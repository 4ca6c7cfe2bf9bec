import {
  reservationFilter,
  type ReservationSearch,
} from '@ropeline/core/contract/reservations';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SelectBox} from '../../components/form/SelectBox';
import {Sheet} from '../../components/Sheet';
import {useStaffOptions} from '../Staff/useStaffOptions';

export type Filters = Pick<ReservationSearch, 'filter' | 'serverMemberId'>;

type Props = {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
};

export const FilterSheet = ({filters, onChange, onClose}: Props) => {
  const {t} = useTranslation();
  const servers = useStaffOptions('server', filters.serverMemberId) ?? [];
  return (
    <Sheet
      title={t('common.filters')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      <SelectBox
        label={t('common.show')}
        options={reservationFilter.options.map(value => ({
          value,
          label: t(`reservations.filters.${value}`),
        }))}
        value={filters.filter}
        onChange={filter => onChange({...filters, filter})}
      />
      {servers.length > 0 && (
        <SelectBox
          label={t('reservations.fields.serverMemberId')}
          options={[
            {value: undefined, label: t('reservations.filters.anyServer')},
            ...servers,
          ]}
          value={filters.serverMemberId}
          onChange={serverMemberId => onChange({...filters, serverMemberId})}
        />
      )}
    </Sheet>
  );
};
