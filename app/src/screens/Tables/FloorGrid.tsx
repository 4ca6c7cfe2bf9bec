import type {Table} from '@ropeline/core/contract/tables';
import {sectionsOf} from '@ropeline/core/tables';
import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Section} from '../../components/Section';
import {Stack} from '../../components/Stack';
import {useSize} from '../../utils/useSize';

type Props<Item> = {
  tables: Item[];
  /** The line under a section's name. */
  describe: (tables: Item[]) => string;
  renderTable: (table: Item) => ReactNode;
  minWidth: number;
};

const GAP = 12;

/** Tables by section, all of one width however many a section has. */
export const FloorGrid = <Item extends Table>({
  tables,
  describe,
  renderTable,
  minWidth,
}: Props<Item>) => {
  const {t} = useTranslation();
  const {width, onLayout} = useSize();
  const columns = Math.max(2, Math.floor((width + GAP) / (minWidth + GAP)));

  return (
    <Stack gap={24} onLayout={onLayout}>
      {sectionsOf(tables).map(group => (
        <Section
          key={group.section}
          title={group.section || t('tables.noSection')}
          detail={describe(group.tables)}>
          <View style={styles.grid}>
            {group.tables.map(table => (
              <View
                key={table.id}
                style={[
                  styles.cell,
                  {width: `${Math.floor(1e4 / columns) / 100}%`},
                ]}>
                {renderTable(table)}
              </View>
            ))}
          </View>
        </Section>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
});
