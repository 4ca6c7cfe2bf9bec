import type {SaleFilters} from '@ropeline/core/contract/sales';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListDetail} from '../../components/ListDetail';
import {NightPicker} from '../../components/NightPicker';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {usePickedRow} from '../../navigation/usePickedRow';
import {useTonight} from '../../store/clock';
import {useDebounced} from '../../utils/useDebounced';
import {SaleFilterSheet} from './SaleFilterSheet';
import {SaleList} from './SaleList';
import {SalePane} from './SalePane';

export const SalesScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const tonight = useTonight();
  const [night, setNight] = useNightParam();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<SaleFilters>({});
  const [filtering, setFiltering] = useState(false);
  const {pickedId, open} = usePickedRow('Sale');
  const search = useDebounced(typed).trim();
  const isFiltered = Object.values(filters).some(Boolean);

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
    <Screen width="full" scroll={false} title={t('sales.title')}>
      <ListDetail
        list={
          <>
            <Stack gap={12} style={styles.tools}>
              <NightPicker night={night} onChange={setNight} />
              <SearchField
                label={t('sales.search')}
                value={typed}
                onChange={setTyped}
                filter={{isOn: isFiltered, onPress: () => setFiltering(true)}}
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
              selectedId={pickedId}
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
