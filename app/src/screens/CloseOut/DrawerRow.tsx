import {isInUse} from '@ropeline/core/closeOuts';
import type {Drawer} from '@ropeline/core/contract/closeOuts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {PersonRow} from '../../components/PersonRow';
import {usePalette} from '../../constants/palette';
import {useFormat} from '../../store/useFormat';
import {Difference} from './Difference';
import {lastSyncWords} from './drawerWords';

type Props = {drawer: Drawer; selected: boolean; onPress: () => void};

export const DrawerRow = ({drawer, ...row}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {secondary} = usePalette();
  const {signOff, expectedCents} = drawer;
  const badges = signOff ? (
    <>
      <Chip label={t('closeOut.signed')} />
      <Difference cents={signOff.differenceCents} />
      {signOff.late.length > 0 && (
        <Chip
          tone="amber"
          label={t('closeOut.late.chip', {count: signOff.late.length})}
        />
      )}
    </>
  ) : (
    <>
      <Chip tone="blue" label={t('closeOut.open')} />
      <Chip
        label={t('closeOut.expects', {amount: format.money(expectedCents)})}
      />
    </>
  );

  return (
    <PersonRow
      {...row}
      name={drawer.memberName}
      detail={lastSyncWords(drawer, format)}
      badges={isInUse(drawer) && badges}
      trailing={<ChevronRight size={20} color={secondary} />}
    />
  );
};
