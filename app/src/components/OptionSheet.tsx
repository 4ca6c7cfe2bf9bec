import {matchesSearch, searchTerms, searchTextOf} from '@ropeline/core/search';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {GUTTER, radius} from '../constants/theme';
import {joinDetails} from '../utils/format';
import {List} from './List';
import {NoMatches} from './NoMatches';
import type {Option} from './option';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

const MOST_WITHOUT_SEARCH = 8;

/** Picks one option and closes. A long list gets a search. */
export const OptionSheet = <Value,>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accentText} = usePalette();
  const [search, setSearch] = useState('');

  const keyOf = (option: Option<Value>) => String(option.value);
  const renderOption = (option: Option<Value>) => {
    const chosen = option.value === value;
    const choose = () => {
      onChange(option.value);
      onClose();
    };
    return (
      <Touchable
        role="radio"
        aria-checked={chosen}
        onPress={choose}
        style={[styles.option, chosen && styles.chosen]}>
        <View style={styles.fill}>
          <Text>{option.label}</Text>
          {option.detail ? (
            <Text variant="small" tone="secondary">
              {option.detail}
            </Text>
          ) : null}
        </View>
        {chosen && <Check size={20} color={accentText} />}
      </Touchable>
    );
  };

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View role="radiogroup" style={styles.few}>
          {options.map(option => (
            <View key={keyOf(option)}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  const terms = searchTerms(search);
  const matches = options.filter(({label, detail}) =>
    matchesSearch(searchTextOf(joinDetails(label, detail), null), terms),
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <View role="radiogroup" style={styles.fill}>
        <List
          items={matches}
          keyOf={keyOf}
          renderItem={renderOption}
          empty={<NoMatches />}
        />
      </View>
    </Sheet>
  );
};

const useStyles = themedStyles(palette => ({
  fill: {flex: 1},
  few: {marginHorizontal: -GUTTER},
  search: {paddingHorizontal: GUTTER, paddingVertical: 4},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: palette.control,
    marginHorizontal: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.tile,
  },
  chosen: {backgroundColor: palette.tint},
}));
