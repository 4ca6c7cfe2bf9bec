import {useTranslation} from 'react-i18next';
import {SelectBox} from '../../components/form/SelectBox';
import {useStaffOptions} from '../Staff/useStaffOptions';

type Props = {value: string | null; onChange: (id: string | null) => void};

/** Picks whose list a party is on. Absent when there is nobody to pick. */
export const PromoterBox = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const promoters = useStaffOptions('promoter', value) ?? [];
  if (promoters.length === 0) return null;

  return (
    <SelectBox
      label={t('common.roles.promoter')}
      optional
      options={[{value: null, label: t('common.none')}, ...promoters]}
      value={value}
      onChange={onChange}
    />
  );
};
