import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useGo} from '../../navigation/useGo';
import {useCan} from '../../store/hooks';

type Props = {id: string};

export const EditButton = ({id}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  return (
    useCan('reservations.edit') && (
      <IconButton
        icon={Pencil}
        label={t('reservations.editor.editTitle')}
        onPress={() => go.to('ReservationEditor', {id})}
      />
    )
  );
};
