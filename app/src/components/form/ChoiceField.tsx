import {xor} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type {FieldValues} from 'react-hook-form';
import {themedStyles, usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {Inline} from '../Inline';
import type {Option} from '../option';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame} from './FieldFrame';
import {useField, type FieldProps} from './useField';

type Choice = string | number | boolean | null;

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<Choice>[];
  /** Holds an array of the chosen values. */
  multiple?: boolean;
};

/** A few options, all in view. */
export const ChoiceField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const {options, multiple, label, disabled} = props;
  const styles = useStyles();
  const {accentText} = usePalette();
  const {field, frame} = useField(props);
  const chosen: Choice[] = multiple ? (field.value ?? []) : [field.value];

  return (
    <FieldFrame {...frame}>
      <Inline
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        wrap
        gap={8}>
        {options.map(option => {
          const checked = chosen.includes(option.value);
          return (
            <Touchable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={checked}
              disabled={disabled}
              onPress={() =>
                field.onChange(
                  multiple ? xor(chosen, [option.value]) : option.value,
                )
              }
              style={[styles.choice, checked && styles.checked]}>
              {checked && <Check size={16} color={accentText} />}
              <Text variant="label" tone={checked ? 'accent' : 'primary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </FieldFrame>
  );
};

const useStyles = themedStyles(palette => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: palette.target,
    paddingHorizontal: 20,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  // The tick takes the place of padding, so that nothing moves.
  checked: {
    paddingHorizontal: 10,
    borderColor: palette.accent,
    backgroundColor: palette.tint,
  },
}));
