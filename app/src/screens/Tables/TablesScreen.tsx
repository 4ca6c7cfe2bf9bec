import type {Table} from '@ropeline/core/contract/tables';
import {sectionsOf} from '@ropeline/core/tables';
import {partition, sumBy} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTablesQuery} from '../../api/tables';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {joinDetails} from '../../utils/format';
import {AddTablesSheet} from './AddTablesSheet';
import {EditTableSheet} from './EditTableSheet';
import {FloorGrid} from './FloorGrid';
import {RetiredTables} from './RetiredTables';
import {TableButton} from './TableButton';

export const TablesScreen = () => {
  const {t} = useTranslation();
  const query = useTablesQuery();
  const [open, setOpen] = useState<Table | 'new' | null>(null);
  const [retired, inUse] = partition(
    query.currentData ?? [],
    table => table.retired,
  );
  const sections = sectionsOf(inUse)
    .map(({section}) => section)
    .filter(Boolean);
  const add = {
    icon: Plus,
    label: t('tables.add'),
    onPress: () => setOpen('new'),
  };
  const close = () => setOpen(null);

  const describe = (tables: Table[]) =>
    joinDetails(
      t('tables.count', {count: tables.length}),
      t('tables.seats', {count: sumBy(tables, ({capacity}) => capacity)}),
    );

  return (
    <Screen
      title={t('tables.title')}
      width="wide"
      mainAction={inUse.length > 0 && add}>
      <QueryView query={query}>
        {() =>
          inUse.length > 0 ? (
            <FloorGrid
              tables={inUse}
              minWidth={96}
              describe={describe}
              renderTable={table => (
                <TableButton table={table} onPress={setOpen} />
              )}
            />
          ) : (
            <EmptyState
              picture="table"
              title={t('tables.empty.title')}
              message={t('tables.empty.message')}
              action={add}
            />
          )
        }
      </QueryView>
      {retired.length > 0 && <RetiredTables tables={retired} />}
      {open === 'new' ? (
        <AddTablesSheet sections={sections} onClose={close} />
      ) : (
        open && (
          <EditTableSheet table={open} sections={sections} onClose={close} />
        )
      )}
    </Screen>
  );
};
