import {CommonActions, useNavigation} from '@react-navigation/native';
import {nightRange, type NightRange} from '@ropeline/core/contract/reports';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFlagsInfiniteQuery} from '../../api/flags';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {PagedList} from '../../components/PagedList';
import {RangePicker} from '../../components/RangePicker';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import type {RouteProps} from '../../navigation/screens';
import {FlagCard} from './FlagCard';

const STATUSES = ['open', 'handled'] as const;

export const FlagsScreen = ({route}: RouteProps<'Flags'>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const range = nightRange.safeParse(route.params).data;
  const query = useFlagsInfiniteQuery({query: {status, ...range}});
  const setRange = (picked: Partial<NightRange>) =>
    navigation.dispatch(CommonActions.replaceParams(picked));

  return (
    <Screen
      title={t('flags.title')}
      width="wide"
      scroll={false}
      toolbar={
        <>
          <Segments
            label={t('common.show')}
            options={STATUSES.map(value => ({
              value,
              label: t(`flags.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
          {range && (
            <Inline gap={8}>
              <View style={styles.range}>
                <RangePicker range={range} onChange={setRange} />
              </View>
              <IconButton
                icon={X}
                label={t('flags.allNights')}
                onPress={() => setRange({})}
              />
            </Inline>
          )}
        </>
      }>
      <PagedList
        key={status}
        query={query}
        renderItem={flag => <FlagCard flag={flag} />}
        empty={
          <EmptyState
            picture={status === 'open' ? 'rope' : 'list'}
            title={t(`flags.empty.${status}.title`)}
            message={t(`flags.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({range: {flex: 1}});
