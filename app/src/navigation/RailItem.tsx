import type {NavigationAction} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from '../components/Text';
import {themedStyles, usePalette} from '../constants/palette';
import {doorPalette, radius} from '../constants/theme';
import type {Entry} from './entries';
import {EntryLink} from './EntryLink';

type Props = {entry: Entry; current: boolean; action?: NavigationAction};

export const RailItem = (props: Props) => {
  const {entry, current} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const office = usePalette();
  const {accentText, secondary, text} = entry.door ? doorPalette : office;
  return (
    <EntryLink
      {...props}
      style={[
        styles.item,
        current && styles.current,
        entry.door && styles.door,
      ]}>
      <entry.icon
        size={20}
        color={current || entry.door ? accentText : secondary}
      />
      <Text variant="label" style={{color: current ? accentText : text}}>
        {t(entry.label)}
      </Text>
    </EntryLink>
  );
};

const useStyles = themedStyles(palette => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: palette.target,
    paddingHorizontal: 12,
    borderRadius: radius.tile,
  },
  current: {backgroundColor: palette.tint},
  door: {marginBottom: 8, backgroundColor: doorPalette.page},
}));
