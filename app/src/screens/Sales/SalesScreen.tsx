import type {SaleFilters} from '@ropeline/core/contract/sales';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListDetail} from '../../components/ListDetail';
import {NightPicker} from '../../components/NightPicker';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {useTonight} from '../../store/clock';
import {useDebounced} from '../../utils/useDebounced';
import {useLayout} from '../../utils/useLayout';
import {SaleFilterSheet} from './SaleFilterSheet';
import {SaleList} from './SaleList';
import {SalePane} from './SalePane';

export const SalesScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const tonight = useTonight();
  const [night, setNight] = useNightParam();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<SaleFilters>({});
  const [filtering, setFiltering] = useState(false);
  const [pickedId, setPickedId] = useState<string>();
  const search = useDebounced(typed).trim();
  const isFiltered = Object.values(filters).some(Boolean);
  const open = useCallback(
    (id: string) => (split ? setPickedId(id) : go.to('Sale', {id})),
    [split, go],
  );

  const empty =
    search || isFiltered ? (
      <EmptyState
        picture="search"
        title={t('sales.noMatches.title')}
        message={t('sales.noMatches.message')}
      />
    ) : (
      <EmptyState
        picture="receipt"
        title={t('sales.empty.title')}
        message={t('sales.empty.message')}
        action={
          night === tonight
            ? {label: t('sales.empty.action'), onPress: () => go.to('Door')}
            : undefined
        }
      />
    );

  return (
    <Screen
      width="full"
      scroll={false}
      title={t('sales.title')}
      actions={
        <IconButton
          icon={ListFilter}
          variant={isFiltered ? 'main' : 'outlined'}
          label={t('sales.filters.title')}
          onPress={() => setFiltering(true)}
        />
      }>
      <ListDetail
        list={
          <>
            <Stack gap={12} style={styles.tools}>
              <NightPicker night={night} onChange={setNight} />
              <SearchField
                label={t('sales.search')}
                value={typed}
                onChange={setTyped}
              />
              {isFiltered && (
                <Button
                  icon={X}
                  variant="quiet"
                  size="small"
                  label={t('sales.filters.clear')}
                  onPress={() => setFilters({})}
                />
              )}
            </Stack>
            <SaleList
              wanted={{...filters, night, search}}
              selectedId={split ? pickedId : undefined}
              empty={empty}
              onOpen={open}
            />
          </>
        }
        detail={
          pickedId ? (
            <SalePane key={pickedId} id={pickedId} />
          ) : (
            <EmptyState
              picture="list"
              title={t('sales.unpicked.title')}
              message={t('sales.unpicked.message')}
            />
          )
        }
      />
      {filtering && (
        <SaleFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4},
});
