import type {GuestEntry} from '@ropeline/core/contract/guests';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmDiscard} from '../../components/form/useLeaveGuard';
import type {Submission} from '../../components/form/useSchemaForm';
import {HeaderButton} from '../../components/HeaderButton';
import {ListDetail} from '../../components/ListDetail';
import {Screen} from '../../components/Screen';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {useTonight} from '../../store/clock';
import {useCan} from '../../store/hooks';
import {useLayout} from '../../utils/useLayout';
import {AllowanceCard} from '../Promoters/AllowanceCard';
import {useAllowance} from '../Promoters/useAllowance';
import {EntryPane} from './EntryPane';
import {EntryList} from './EntryList';
import {ListSnapshot} from './ListSnapshot';

export const NightListScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const [night, setNight] = useNightParam();
  const isTonight = night === useTonight();
  const allowance = useAllowance(night);
  const mayEdit = useCan('guests.edit') && !allowance?.isClosed;
  const mayOpenDoor = useCan('door.open');
  const isPromoter = useCan('promoters.own');

  const confirmDiscard = useConfirmDiscard();
  const pane = useRef<Submission>(null);
  const [editing, setEditing] = useState<{key: number; entry?: GuestEntry}>({
    key: 0,
  });
  const showInPane = (entry?: GuestEntry) =>
    setEditing(({key}) => ({key: key + 1, entry}));
  const mayLeavePane = async () => !pane.current?.unsaved || confirmDiscard();

  const open = async (entry?: GuestEntry) => {
    if (!split) go.to('GuestEditor', {id: entry?.id, night});
    else if (await mayLeavePane()) showInPane(entry);
  };
  const pickNight = async (picked: string) => {
    if (!(await mayLeavePane())) return;
    setNight(picked);
    showInPane();
  };
  const openImport = () => go.to('GuestImport', {night});

  const snapshot = <ListSnapshot night={night} />;
  const allowanceCard = allowance && <AllowanceCard allowance={allowance} />;
  const figures = (
    <>
      {snapshot}
      {allowanceCard}
    </>
  );

  return (
    <Screen
      scroll={false}
      width="full"
      title={t('guests.title')}

      actions={
        <>
          {mayEdit && (
            <HeaderButton
              icon={FileUp}
              label={t('guests.import')}
              onPress={openImport}
            />
          )}
          {isPromoter && (
            <HeaderButton
              icon={Wallet}
              label={t('promoters.ownTitle')}
              onPress={() => go.to('OwnEarnings')}
            />
          )}
          {mayOpenDoor && isTonight && (
            <HeaderButton
              icon={DoorOpen}
              label={t('guests.openDoor')}
              onPress={() => go.to('Door', {tab: 'guests'})}
            />
          )}
        </>
      }
      mainAction={
        mayEdit && !split && {icon: Plus, label: t('guests.add'), onPress: open}
      }>
      <ListDetail
        list={
          <EntryList
            night={night}
            onPickNight={pickNight}
            snapshot={!split && snapshot}
            allowance={!split && allowanceCard}
            selectedId={split ? editing.entry?.id : undefined}
            {...(mayEdit && {onOpen: open, onImport: openImport})}
          />
        }
        scroll={!mayEdit}
        detail={
          mayEdit ? (
            <EntryPane
              key={`${night} ${editing.key}`}
              ref={pane}
              header={figures}
              entry={editing.entry}
              night={night}
              onDone={showInPane}
              onClose={open}
            />
          ) : (
            figures
          )
        }
      />
    </Screen>
  );
};
