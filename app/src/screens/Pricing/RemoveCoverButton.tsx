import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useRemoveCoverMutation} from '../../api/pricing';
import {Button} from '../../components/Button';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';

type Props = {id: string; onRemoved: () => void};

export const RemoveCoverButton = ({id, onRemoved}: Props) => {
  const {t} = useTranslation();
  const [removeCover] = useRemoveCoverMutation();
  const remove = useConfirmedAction(
    {
      title: t('covers.remove.title'),
      message: t('covers.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    },
    async () => {
      await removeCover({params: {id}}).unwrap();
      toast.success(t('covers.remove.done'));
      onRemoved();
    },
  );

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('covers.remove.action')}
      busy={remove.busy}
      onPress={remove.run}
    />
  );
};
