import type {GuestEntry} from '@ropeline/core/contract/guests';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useRemoveGuestEntryMutation} from '../../api/guests';
import {Button} from '../../components/Button';
import {toast} from '../../components/toast';
import {useConfirm} from '../../components/useConfirm';
import {useSheetAction} from '../../components/useSheetAction';

type Props = {
  entry: GuestEntry;
  onConfirmed: () => void;
  onRemoved: () => void;
};

export const RemoveEntryButton = ({entry, onConfirmed, onRemoved}: Props) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [remove] = useRemoveGuestEntryMutation();
  const {id, name, allTime} = entry;
  const {run, busy, notice} = useSheetAction(async () => {
    const isConfirmed = await confirm({
      title: t('guests.remove.title', {name}),
      message: t(
        allTime ? 'guests.remove.allTimeMessage' : 'guests.remove.message',
      ),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!isConfirmed) return;
    onConfirmed();
    await remove({params: {id}}).unwrap();
    toast.success(t('guests.remove.done', {name}));
    onRemoved();
  });
  return (
    <>
      {notice}
      <Button
        variant="danger"
        icon={Trash}
        label={t('guests.remove.action')}
        busy={busy}
        onPress={run}
      />
    </>
  );
};
