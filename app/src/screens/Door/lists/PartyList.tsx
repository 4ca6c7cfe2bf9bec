import {searchParties, type Party} from '@ropeline/core/door/parties';
import {MINUTE_MS} from '@ropeline/core/nights';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../../components/Inline';
import {NoMatches} from '../../../components/NoMatches';
import {SearchField} from '../../../components/SearchField';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {GUTTER} from '../../../constants/theme';
import {useNow} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {useLayout} from '../../../utils/useLayout';
import {LastSale} from '../charge/LastSale';
import {TabFrame} from '../hub/TabFrame';
import {useLiveBook} from '../hub/useHub';
import {describeParty} from './describeParty';
import {PartyRow} from './PartyRow';
import {PartyStepSheet} from './PartyStepSheet';
import {usePartyActions} from './usePartyActions';
import {useReading} from './useReading';

type Props = {
  /** Shown until something is typed. The search looks through every list. */
  parties: Party[];
  snapshot?: ReactNode;
  empty: ReactElement;
  /** A round button beside the search. */
  action?: ReactNode;
  autoFocus?: boolean;
};

const ONE_ROW = 80;

export const PartyList = ({
  parties,
  snapshot,
  empty,
  action,
  autoFocus,
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {rail} = useLayout();
  const book = useLiveBook();
  const now = useNow();
  const actions = usePartyActions();
  const list = useRef<FlashListRef<Party>>(null);
  const [query, setQuery] = useState('');

  const {tickets, entries, reservations, events} = book;
  const versions = [tickets, entries, reservations, events].map(
    set => set.version,
  );
  const found = useReading(
    book,
    [query, Math.floor(now / MINUTE_MS), ...versions],
    () => searchParties(book, query, now),
  );
  const searching = query.trim() !== '';

  const search = (typed: string) => {
    setQuery(typed);
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToTop({animated: false});
  };

  const header = (
    <Stack gap={12} style={styles.header}>
      {snapshot}
      <Text variant="caption" tone="secondary" centred>
        {t('door.swipeHint')}
      </Text>
    </Stack>
  );

  return (
    <TabFrame>
      <FlashList
        ref={list}
        data={searching ? found : parties}
        keyExtractor={party => party.row.id}
        renderItem={({item}) => (
          <PartyRow
            shown={describeParty(book, item, now, format)}
            namesSource={searching}
            roomy={rail}
            onAction={actions.onAction}
          />
        )}
        ListHeaderComponent={searching || parties.length === 0 ? null : header}
        ListEmptyComponent={searching ? <NoMatches /> : empty}
        // Each keystroke draws the rows anew, so few beyond those in view.
        drawDistance={ONE_ROW}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      <Stack gap={8} style={styles.foot}>
        <LastSale />
        <Inline gap={8}>
          <View style={styles.search}>
            <SearchField
              label={t('common.searchPeople')}
              value={query}
              onChange={search}
              autoFocus={autoFocus}
            />
          </View>
          {action}
        </Inline>
      </Stack>
      {actions.step && (
        <PartyStepSheet
          key={actions.step.party.row.id}
          step={actions.step}
          actions={actions}
        />
      )}
    </TabFrame>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: GUTTER},
  foot: {paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12},
  search: {flex: 1},
});
