import type {Sale} from '@ropeline/core/contract/sales';
import {nightOf} from '@ropeline/core/nights';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {PersonRow} from '../../components/PersonRow';
import {Text} from '../../components/Text';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {SaleStatusChip} from './SaleStatusChip';

type Props = {sale: Sale; selected: boolean; onOpen: (id: string) => void};

const icons = {cash: Banknote, card: CreditCard};

export const SaleRow = memo(({sale, selected, onOpen}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const venue = useVenue();
  const boughtOn = nightOf(sale.createdAt, venue);

  return (
    <PersonRow
      name={t(`sales.kinds.${sale.kind}`)}
      detail={joinDetails(
        boughtOn === sale.night
          ? format.time(sale.createdAt)
          : format.night(boughtOn),
        t(`terms.methods.${sale.method}`),
        sale.guestName ?? t('terms.counts.people', {count: sale.heads}),
      )}
      leading={<IconBadge icon={icons[sale.method]} />}
      trailing={
        <>
          <Text
            variant="strong"
            figures
            tone={sale.status === 'paid' ? 'primary' : 'secondary'}>
            {format.money(sale.amountCents)}
          </Text>
          <SaleStatusChip sale={sale} />
        </>
      }
      selected={selected}
      onPress={() => onOpen(sale.id)}
    />
  );
});
