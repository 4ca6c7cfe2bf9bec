import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../components/Text';
import {themedStyles, usePalette} from '../constants/palette';
import {doorPalette, radius} from '../constants/theme';
import {useEntries} from './entries';
import {EntryLink} from './EntryLink';

type Props = {current?: string};

export const TabBar = ({current}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accent, accentText, secondary} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const tabs = useEntries().filter(entry => entry.in === 'tabs');

  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      style={[styles.bar, {paddingBottom: bottom}]}>
      {tabs.map(entry => {
        const active = entry.name === current;
        return (
          <EntryLink
            key={entry.name}
            entry={entry}
            current={active}
            style={styles.tab}>
            <View
              style={[
                styles.pill,
                active && styles.active,
                entry.door && styles.door,
              ]}>
              <entry.icon
                size={20}
                color={entry.door ? accent : active ? accentText : secondary}
              />
            </View>
            <Text
              variant="caption"
              tone={active ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(entry.label)}
            </Text>
          </EntryLink>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  // Each starts from its label's width, so that six fit a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  active: {backgroundColor: palette.tintLine},
  door: {backgroundColor: doorPalette.page},
}));
