import {receiptNumber} from '@ropeline/core/charges';
import {differenceInHindsight, lateTotal} from '@ropeline/core/closeOuts';
import type {SignOff} from '@ropeline/core/contract/closeOuts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {Difference} from './Difference';

type Props = {signOff: SignOff};

const SHOWN_AT_FIRST = 5;

export const LateCashList = ({signOff}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const {late, differenceCents} = signOff;
  const hindsight = differenceInHindsight(signOff);

  return (
    <Section
      title={t('closeOut.late.title')}
      detail={t('closeOut.late.detail')}>
      <RowGroup>
        {late.slice(0, limit).map(({kind, saleId, amountCents, at}) => (
          <MenuRow
            key={kind + saleId}
            label={t(`closeOut.late.kinds.${kind}`)}
            detail={joinDetails(format.time(at), receiptNumber(saleId))}
            trailing={<Text figures>{format.money(amountCents)}</Text>}
            onPress={() => go.to('Sale', {id: saleId})}
          />
        ))}
        {late.length > limit && (
          <Button
            variant="quiet"
            label={t('closeOut.late.showAll', {count: late.length})}
            onPress={() => setLimit(Infinity)}
          />
        )}
        <DetailRow
          strong
          label={t('closeOut.late.total')}
          value={format.money(lateTotal(late))}
        />
        {hindsight !== differenceCents && (
          <DetailRow
            label={t('closeOut.late.hindsight')}
            value={<Difference cents={hindsight} />}
          />
        )}
      </RowGroup>
    </Section>
  );
};
