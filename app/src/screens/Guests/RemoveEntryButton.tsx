import type {GuestEntry} from '@ropeline/core/contract/guests';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useRemoveGuestEntryMutation} from '../../api/guests';
import {Button} from '../../components/Button';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';

type Props = {
  entry: GuestEntry;
  onConfirmed: () => void;
  onRemoved: () => void;
};

export const RemoveEntryButton = ({entry, onConfirmed, onRemoved}: Props) => {
  const {t} = useTranslation();
  const [removeEntry] = useRemoveGuestEntryMutation();
  const {id, name, allTime} = entry;
  const remove = useConfirmedAction(
    {
      title: t('guests.remove.title', {name}),
      message: t(
        allTime ? 'guests.remove.allTimeMessage' : 'guests.remove.message',
      ),
      confirmLabel: t('common.remove'),
      danger: true,
    },
    async () => {
      onConfirmed();
      await removeEntry({params: {id}}).unwrap();
      toast.success(t('guests.remove.done', {name}));
      onRemoved();
    },
  );
  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('guests.remove.action')}
      busy={remove.busy}
      onPress={remove.run}
    />
  );
};
