import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../components/Avatar';
import {Inline} from '../components/Inline';
import {Mark} from '../components/Mark';
import {Text} from '../components/Text';
import {themedStyles} from '../constants/palette';
import {useMember, useVenue} from '../store/hooks';
import {MORE_MENUS} from './declarations';
import {homeTabOf, useEntries} from './entries';
import {EntryLink} from './EntryLink';
import {RailItem} from './RailItem';

type Props = {state: NavigationState};

export const SideRail = ({state}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const venue = useVenue();
  const {role, displayName} = useMember();
  const entries = useEntries();

  const more = entries.find(({name}) => name === 'More');
  const tabs = sortBy(
    entries.filter(entry => entry.in === 'tabs' && entry !== more),
    [({door}) => !door],
  );
  const menu = MORE_MENUS.flatMap(group =>
    entries.filter(entry => entry.in === group),
  );

  const base = state.routes.find(({name}) => name === 'Tabs');
  const current =
    menu.find(({name}) => name === state.routes[1]?.name)?.name ??
    (base && getFocusedRouteNameFromRoute(base)) ??
    homeTabOf(role, entries);

  // Moving along the rail replaces what is open, and does not pile screens up.
  const openAlone = (name: string) =>
    CommonActions.reset({
      routes: [
        {
          name: 'Tabs',
          key: base?.key,
          state: base?.state as PartialState<NavigationState>,
        },
        {name},
      ],
    });

  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      style={[styles.rail, {paddingTop: top, paddingBottom: bottom}]}>
      <Inline style={styles.brand}>
        <Mark size={40} />
        <Text variant="strong" numberOfLines={2} style={styles.fill}>
          {venue.name}
        </Text>
      </Inline>
      <ScrollView contentContainerStyle={styles.items}>
        {tabs.map(entry => (
          <RailItem
            key={entry.name}
            entry={entry}
            current={entry.name === current}
          />
        ))}
        {tabs.length > 0 && <View style={styles.divider} />}
        {menu.map(entry => (
          <RailItem
            key={entry.name}
            entry={entry}
            current={entry.name === current}
            action={openAlone(entry.name)}
          />
        ))}
      </ScrollView>
      {more && (
        <EntryLink
          entry={more}
          current={current === more.name}
          style={styles.member}>
          <Avatar name={displayName} />
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="caption" tone="secondary">
              {t(`common.roles.${role}`)}
            </Text>
          </View>
          <Text variant="caption" tone="accent">
            {t(more.label)}
          </Text>
        </EntryLink>
      )}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  rail: {
    width: 240,
    borderRightWidth: 1,
    borderRightColor: palette.line,
    backgroundColor: palette.panel,
  },
  brand: {minHeight: 80, paddingHorizontal: 16},
  fill: {flex: 1, minWidth: 0},
  items: {paddingHorizontal: 12, paddingBottom: 12},
  divider: {height: 1, margin: 8, backgroundColor: palette.outline},
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
