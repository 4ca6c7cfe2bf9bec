import {isInUse} from '@ropeline/core/closeOuts';
import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {SectionTitle} from '../../components/SectionTitle';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {DrawerRow} from './DrawerRow';
import {NightSummary} from './NightSummary';
import {OpenFlagsNotice} from './OpenFlagsNotice';

type Props = {
  night: string;
  drawers: Drawer[];
  selected?: Drawer;
  onOpen: (drawer: Drawer) => void;
};

export const DrawerList = ({night, drawers, selected, onOpen}: Props) => {
  const {t} = useTranslation();
  const [inUse, unused] = partition(drawers, isInUse);
  const sections = [
    {title: t('closeOut.sections.inUse'), rows: inUse},
    {title: t('closeOut.sections.unused'), rows: unused},
  ].filter(({rows}) => rows.length > 0);

  return (
    <>
      <Stack gap={12} style={styles.inset}>
        {inUse.length > 0 ? (
          <NightSummary drawers={inUse} />
        ) : (
          <EmptyState
            picture="receipt"
            title={t('closeOut.empty.title')}
            message={t('closeOut.empty.message')}
          />
        )}
        <OpenFlagsNotice night={night} />
      </Stack>
      {sections.map(({title, rows}) => (
        <Stack key={title} gap={4}>
          <View style={styles.inset}>
            <SectionTitle title={title} />
          </View>
          <View>
            {rows.map(drawer => (
              <DrawerRow
                key={drawer.memberId}
                drawer={drawer}
                selected={drawer === selected}
                onPress={() => onOpen(drawer)}
              />
            ))}
          </View>
        </Stack>
      ))}
    </>
  );
};

const styles = StyleSheet.create({inset: {paddingHorizontal: GUTTER}});
