import {mayHoldSales} from '@ropeline/core/closeOuts';
import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {MINUTE_MS} from '@ropeline/core/nights';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {PersonHeader} from '../../components/PersonHeader';
import {RowGroup} from '../../components/RowGroup';
import {useNow} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {CashButtons} from './CashButtons';
import {Difference} from './Difference';
import {figureLines, lastSyncWords} from './drawerWords';
import {DropList} from './DropList';
import {LateCashList} from './LateCashList';

type Props = {drawer: Drawer};

export const DrawerDetail = ({drawer}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const isQuiet = mayHoldSales(drawer, useNow(MINUTE_MS), useVenue());
  const {memberName: name, salesCount, signOff} = drawer;

  return (
    <>
      <PersonHeader
        name={name}
        details={[
          t('closeOut.salesCount', {count: salesCount}),
          lastSyncWords(drawer, format),
        ]}
      />
      {isQuiet && !signOff && (
        <Notice
          tone="amber"
          icon={CloudOff}
          title={t('closeOut.quietPhone.title')}
          message={t('closeOut.quietPhone.message', {name})}
        />
      )}
      {signOff && (
        <Notice
          tone="neutral"
          icon={Signature}
          title={t('closeOut.sign.by', {name: signOff.signedByName})}
          message={joinDetails(format.dateTime(signOff.signedAt), signOff.note)}
        />
      )}
      <RowGroup>
        {figureLines(drawer).map(({label, cents}) => (
          <DetailRow key={label} label={label} value={format.money(cents)} />
        ))}
        <DetailRow
          strong
          label={t('closeOut.figures.expected')}
          value={format.money(drawer.expectedCents)}
        />
        {signOff && (
          <DetailRow
            strong
            label={t('closeOut.figures.counted')}
            value={format.money(signOff.countedCents)}
          />
        )}
        {signOff && (
          <DetailRow
            strong
            label={t('closeOut.figures.difference')}
            value={<Difference large cents={signOff.differenceCents} />}
          />
        )}
      </RowGroup>
      {!signOff && <CashButtons drawer={drawer} />}
      {signOff && signOff.late.length > 0 && <LateCashList signOff={signOff} />}
      {drawer.drops.length > 0 && <DropList drawer={drawer} />}
    </>
  );
};
