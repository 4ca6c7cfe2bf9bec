import {isInUse} from '@ropeline/core/closeOuts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useDrawersQuery} from '../../api/closeOuts';
import {ListDetail} from '../../components/ListDetail';
import {NightPicker} from '../../components/NightPicker';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {useTonight} from '../../store/clock';
import {useLayout} from '../../utils/useLayout';
import {DrawerList} from './DrawerList';
import {DrawerPane} from './DrawerPane';

export const CloseOutScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  // A count that runs past the cut-off stays on its night.
  const [openedOn] = useState(useTonight());
  const [night, setNight] = useNightParam(openedOn);
  const query = useDrawersQuery({params: {night}});
  const drawers = query.currentData ?? [];

  const [pickedId, setPickedId] = useState<string>();
  const picked =
    drawers.find(({memberId}) => memberId === pickedId) ??
    drawers.find(isInUse) ??
    drawers[0];
  // Another door's first sale must not swap the drawer that is being counted.
  if (picked && picked.memberId !== pickedId) setPickedId(picked.memberId);

  return (
    <Screen title={t('closeOut.title')} width="full" scroll={false}>
      <ListDetail
        list={
          <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
            <Stack style={styles.picker}>
              <NightPicker night={night} onChange={setNight} />
            </Stack>
            <QueryView query={query}>
              {loaded => (
                <DrawerList
                  night={night}
                  drawers={loaded}
                  selected={split ? picked : undefined}
                  onOpen={({memberId}) =>
                    split
                      ? setPickedId(memberId)
                      : go.to('CashDrawer', {memberId, night})
                  }
                />
              )}
            </QueryView>
          </ScrollView>
        }
        scroll={false}
        detail={
          picked && <DrawerPane key={night + picked.memberId} drawer={picked} />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: 16, paddingVertical: 16},
  picker: {paddingHorizontal: GUTTER},
});
