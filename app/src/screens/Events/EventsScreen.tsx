import {eventGroup, type EventGroup} from '@ropeline/core/contract/events';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEventsInfiniteQuery} from '../../api/events';
import {EmptyState} from '../../components/EmptyState';
import {ListDetail} from '../../components/ListDetail';
import {NoMatches} from '../../components/NoMatches';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useDebounced} from '../../utils/useDebounced';
import {useLayout} from '../../utils/useLayout';
import {PosterButton} from './PosterButton';
import {TicketSales} from './sales/TicketSales';
import {useShownEvent} from './useShownEvent';

export const EventsScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const [group, setGroup] = useState<EventGroup>('upcoming');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim();
  const query = useEventsInfiniteQuery({query: search ? {search} : {group}});

  const events = query.currentData?.pages.flatMap(page => page.items);
  const {shown, open} = useShownEvent(search || group, events);

  const create = {
    icon: Plus,
    label: t('events.create'),
    onPress: () => go.to('EventEditor'),
  };

  const list = (
    <>
      <Stack gap={12} style={styles.tools}>
        <SearchField
          label={t('events.search')}
          value={typed}
          onChange={setTyped}
        />
        {!search && (
          <Segments
            label={t('common.show')}
            options={eventGroup.options.map(value => ({
              value,
              label: t(`events.groups.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        )}
      </Stack>
      <PagedList
        query={query}
        renderItem={event => (
          <PosterButton
            event={event}
            selected={split && event.id === shown?.id}
            onOpen={open}
          />
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              picture="ticket"
              title={t(`events.empty.${group}.title`)}
              message={t(`events.empty.${group}.message`)}
              action={create}
            />
          )
        }
      />
    </>
  );

  return (
    <Screen
      width="full"
      scroll={false}
      title={t('events.title')}
      mainAction={(Boolean(events?.length) || search !== '') && create}>
      <ListDetail
        scroll={false}
        list={list}
        detail={
          shown ? (
            <TicketSales key={shown.id} event={shown} />
          ) : (
            <EmptyState
              picture="chart"
              title={t('events.unpicked.title')}
              message={t('events.unpicked.message')}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4},
});
