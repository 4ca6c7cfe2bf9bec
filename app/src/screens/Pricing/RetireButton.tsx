import type {Promotion} from '@ropeline/core/contract/pricing';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useTranslation} from 'react-i18next';
import {messageOf} from '../../api/failure';
import {useEditPromotionMutation} from '../../api/pricing';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useConfirm} from '../../components/useConfirm';

type Props = {promotion: Promotion; onDone: () => void};

/** Retires a promotion, or restores a retired one. */
export const RetireButton = ({
  promotion: {id, name, retired},
  onDone,
}: Props) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [editPromotion, {error, isLoading}] = useEditPromotionMutation();
  const verb = retired ? 'restore' : 'retire';
  const toggle = async () => {
    const confirmed =
      retired ||
      (await confirm({
        title: t('promotions.retire.title', {name}),
        message: t('promotions.retire.message'),
        confirmLabel: t('promotions.retire.confirm'),
        danger: true,
      }));
    if (!confirmed) return;
    const result = await editPromotion({
      params: {id},
      body: {retired: !retired},
    });
    if (result.error) return;
    toast.success(t(`promotions.${verb}.done`));
    onDone();
  };

  return (
    <>
      {error && <Notice tone="red" message={messageOf(error)} />}
      <Button
        variant={retired ? 'outlined' : 'danger'}
        icon={retired ? ArchiveRestore : Archive}
        label={t(`promotions.${verb}.action`)}
        busy={isLoading}
        onPress={toggle}
      />
    </>
  );
};
