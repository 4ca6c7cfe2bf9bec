import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListDetail} from '../../components/ListDetail';
import {NightPicker} from '../../components/NightPicker';
import {Screen} from '../../components/Screen';
import {radius} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {useCan, useVenue} from '../../store/hooks';
import {useLayout} from '../../utils/useLayout';
import {Board} from './Board';
import {EditButton} from './EditButton';
import {LiveReservation} from './LiveReservation';
import {ReservationList} from './ReservationList';
import {Snapshot} from './Snapshot';

/** A phone shows the list or the board. A wide screen has room for both. */
export const ReservationsScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const venue = useVenue();
  const mayEdit = useCan('reservations.edit');
  const seesAll = useCan('reservations.all');
  const [night, setNight] = useNightParam();
  const [wantsBoard, setWantsBoard] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const onlyBoard = wantsBoard && !split;

  const open = useCallback(
    (id: string) => (split ? setSelectedId(id) : go.to('Reservation', {id})),
    [go, split],
  );
  const deselect = () => setSelectedId(undefined);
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
        deselect();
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
  const selected = selectedId && (
    <LiveReservation
      id={selectedId}
      actions={
        <>
          <EditButton id={selectedId} />
          <IconButton icon={X} label={t('common.close')} onPress={deselect} />
        </>
      }
    />
  );

  return (
    <Screen
      band
      width="full"
      scroll={onlyBoard}
      title={t('reservations.title')}
      subtitle={seesAll ? venue.name : t('reservations.assignedToYou')}
      actions={
        <>
          {split && <View style={styles.nightPicker}>{nightPicker}</View>}
          {seesAll && !split && (
            <Button
              size="small"
              variant="outlined"
              icon={onlyBoard ? Rows3 : LayoutGrid}
              label={t(
                onlyBoard
                  ? 'reservations.views.list'
                  : 'reservations.views.board',
              )}
              onPress={() => setWantsBoard(!wantsBoard)}
              style={styles.viewSwitch}
            />
          )}
          {add && <IconButton {...add} />}
        </>
      }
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
              selectedId={split ? selectedId : undefined}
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
  nightPicker: {width: 340},
  snapshot: {paddingBottom: 12},
  viewSwitch: {borderRadius: radius.round, paddingHorizontal: 12},
});
