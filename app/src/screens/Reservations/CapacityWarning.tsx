import {isOverCapacity} from '@ropeline/core/reservations';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

type Props = {label: string | null; capacity: number | null; size: number};

export const CapacityWarning = ({label, capacity, size}: Props) => {
  const {t} = useTranslation();
  return (
    isOverCapacity(size, capacity) && (
      <Notice
        tone="amber"
        title={t('reservations.editor.overCapacityTitle')}
        message={t('reservations.overCapacity', {label, capacity, size})}
      />
    )
  );
};
