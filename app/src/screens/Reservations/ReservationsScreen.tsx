import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {HeaderButton} from '../../components/HeaderButton';
import {IconButton} from '../../components/IconButton';
import {ListDetail} from '../../components/ListDetail';
import {NightPicker} from '../../components/NightPicker';
import {Screen} from '../../components/Screen';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {usePickedRow} from '../../navigation/usePickedRow';
import {useCan} from '../../store/hooks';
import {useLayout} from '../../utils/useLayout';
import {Board} from './Board';
import {EditButton} from './EditButton';
import {LiveReservation} from './LiveReservation';
import {ReservationList} from './ReservationList';
import {Snapshot} from './Snapshot';
import {useIsEmptyNight} from './useIsEmptyNight';

/** A phone shows the list or the board. A wide screen has room for both. */
export const ReservationsScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const mayEdit = useCan('reservations.edit');
  const seesAll = useCan('reservations.all');
  const [night, setNight] = useNightParam();
  const [wantsBoard, setWantsBoard] = useState(false);
  const {pickedId, open, close} = usePickedRow('Reservation');
  const isEmptyNight = useIsEmptyNight(night);
  const onlyBoard = wantsBoard && !split;

  const add = mayEdit
    ? {
        icon: Plus,
        label: t('reservations.add'),
        onPress: () => go.to('ReservationEditor', {night}),
      }
    : undefined;

  const nightPicker = (
    <NightPicker
      night={night}
      onChange={picked => {
        close();
        setNight(picked);
      }}
    />
  );
  const overview = seesAll ? (
    <Board night={night} onOpen={open} />
  ) : (
    <EmptyState
      picture="list"
      title={t('reservations.pick.title')}
      message={t('reservations.pick.message')}
    />
  );
  const selected = pickedId && (
    <LiveReservation
      id={pickedId}
      actions={
        <>
          <EditButton id={pickedId} />
          <IconButton icon={X} label={t('common.close')} onPress={close} />
        </>
      }
    />
  );

  return (
    <Screen
      width="full"
      scroll={onlyBoard}
      title={t('reservations.title')}
      subtitle={seesAll ? undefined : t('reservations.assignedToYou')}
      actions={
        <>
          {split && nightPicker}
          {seesAll && !split && (
            <HeaderButton
              alwaysLabelled
              icon={onlyBoard ? Rows3 : LayoutGrid}
              label={t(
                onlyBoard
                  ? 'reservations.views.list'
                  : 'reservations.views.board',
              )}
              onPress={() => setWantsBoard(!wantsBoard)}
            />
          )}
        </>
      }
      mainAction={!isEmptyNight && add}
      toolbar={
        split ? (
          <View style={styles.snapshot}>
            <Snapshot night={night} />
          </View>
        ) : (
          nightPicker
        )
      }>
      {onlyBoard ? (
        overview
      ) : (
        <ListDetail
          list={
            <ReservationList
              night={night}
              selectedId={pickedId}
              onOpen={open}
              add={add}
            />
          }
          detail={selected || overview}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  snapshot: {paddingBottom: 12},
});
