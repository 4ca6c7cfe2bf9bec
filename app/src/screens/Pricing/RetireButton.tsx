import type {Promotion} from '@ropeline/core/contract/pricing';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useTranslation} from 'react-i18next';
import {useEditPromotionMutation} from '../../api/pricing';
import {Button} from '../../components/Button';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {useConfirmedAction} from '../../components/useConfirm';

type Props = {promotion: Promotion; onDone: () => void};

/** Retires a promotion, or restores a retired one. */
export const RetireButton = ({
  promotion: {id, name, retired},
  onDone,
}: Props) => {
  const {t} = useTranslation();
  const [editPromotion] = useEditPromotionMutation();
  const verb = retired ? 'restore' : 'retire';

  const toggle = async () => {
    await editPromotion({params: {id}, body: {retired: !retired}}).unwrap();
    toast.success(t(`promotions.${verb}.done`));
    onDone();
  };
  const restore = useAction(toggle);
  const retire = useConfirmedAction(
    {
      title: t('promotions.retire.title', {name}),
      message: t('promotions.retire.message'),
      confirmLabel: t('promotions.retire.confirm'),
      danger: true,
    },
    toggle,
  );
  const {run, busy} = retired ? restore : retire;

  return (
    <Button
      variant={retired ? 'outlined' : 'danger'}
      icon={retired ? ArchiveRestore : Archive}
      label={t(`promotions.${verb}.action`)}
      busy={busy}
      onPress={run}
    />
  );
};
