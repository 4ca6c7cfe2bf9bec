import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../../api/failure';
import {useRemoveCoverMutation} from '../../api/pricing';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useConfirm} from '../../components/useConfirm';

type Props = {id: string; onRemoved: () => void};

export const RemoveCoverButton = ({id, onRemoved}: Props) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [removeCover, {error, isLoading}] = useRemoveCoverMutation();
  const remove = async () => {
    const confirmed = await confirm({
      title: t('covers.remove.title'),
      message: t('covers.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!confirmed) return;
    const result = await removeCover({params: {id}});
    if (result.error) return;
    toast.success(t('covers.remove.done'));
    onRemoved();
  };

  return (
    <>
      {error && <Notice tone="red" message={messageOf(error)} />}
      <Button
        variant="danger"
        icon={Trash}
        label={t('covers.remove.action')}
        busy={isLoading}
        onPress={remove}
      />
    </>
  );
};
