import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {OptionSheet} from '../../components/OptionSheet';
import {useServerChoices} from './useServerChoices';

type Props = {
  value: string | undefined;
  onChange: (memberId: string | undefined) => void;
};

export const ServerFilter = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const servers = useServerChoices(value);
  if (!servers?.length) return null;

  const title = t('reservations.filters.server');
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={title}
        variant={value ? 'main' : 'outlined'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          options={[
            {value: undefined, label: t('reservations.filters.anyServer')},
            ...servers,
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
