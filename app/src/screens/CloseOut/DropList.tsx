import type {CashDrop, Drawer} from '@ropeline/core/contract/closeOuts';
import Trash from 'lucide-react-native/icons/trash';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import {useTranslation} from 'react-i18next';
import {useRemoveDropMutation} from '../../api/closeOuts';
import {IconButton} from '../../components/IconButton';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useAction} from '../../components/useAction';
import {useConfirm} from '../../components/useConfirm';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

type Props = {drawer: Drawer};

export const DropList = ({
  drawer: {night, memberId, drops, signOff},
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [removeDrop] = useRemoveDropMutation();
  const remove = useAction(async ({id, amountCents}: CashDrop) => {
    const confirmed = await confirm({
      title: t('closeOut.drop.removeTitle', {
        amount: format.money(amountCents),
      }),
      message: t('closeOut.drop.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) await removeDrop({params: {night, memberId, id}}).unwrap();
  });

  return (
    <Section title={t('closeOut.drop.list')}>
      <RowGroup>
        {drops.map(drop => (
          <MenuRow
            key={drop.id}
            icon={BanknoteArrowDown}
            label={format.money(drop.amountCents)}
            detail={joinDetails(format.time(drop.at), drop.recordedByName)}
            trailing={
              !signOff && (
                <IconButton
                  variant="quiet"
                  icon={Trash}
                  label={t('closeOut.drop.remove', {
                    amount: format.money(drop.amountCents),
                  })}
                  disabled={remove.busy}
                  onPress={() => remove.run(drop)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};
