import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {themedStyles, usePalette} from '../constants/palette';
import {radius, shadow} from '../constants/theme';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Input} from './Input';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** Adds a button that opens the list's filters. */
  filter?: {isOn: boolean; onPress: () => void} | false;
};

const MAX_SEARCH_LENGTH = 100;

export const SearchField = ({
  label,
  value,
  onChange,
  autoFocus,
  filter,
}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {secondary} = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Inline gap={8} style={[styles.field, focused && styles.focused]}>
      <Search size={20} color={secondary} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="quiet"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
      {filter && (
        <IconButton
          icon={ListFilter}
          variant={filter.isOn ? 'main' : 'quiet'}
          label={t('common.filters')}
          onPress={filter.onPress}
        />
      )}
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  field: {
    minHeight: palette.control + 3,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  focused: {borderColor: palette.accentText},
}));
