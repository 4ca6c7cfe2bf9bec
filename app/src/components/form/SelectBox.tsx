import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePalette} from '../../constants/palette';
import type {Option} from '../option';
import {OptionSheet} from '../OptionSheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldBox} from './FieldBox';
import type {FrameProps} from './FieldFrame';

type Props<Value> = FrameProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** A labelled picker of one option that needs no form. */
export const SelectBox = <Value,>({
  options,
  value,
  onChange,
  ...frame
}: Props<Value>) => {
  const {t} = useTranslation();
  const {secondary} = usePalette();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? t('common.choose');

  return (
    <>
      <FieldBox {...frame}>
        <Touchable
          aria-label={t('common.labelled', {label: frame.label, value: shown})}
          aria-expanded={open}
          disabled={frame.disabled}
          onPress={() => setOpen(true)}
          style={styles.control}>
          <Text
            tone={chosen ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={styles.value}>
            {shown}
          </Text>
          <ChevronDown size={20} color={secondary} />
        </Touchable>
      </FieldBox>
      {open && (
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  value: {flex: 1},
});
