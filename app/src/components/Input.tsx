import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {typeScale} from '../constants/theme';

export type InputProps = TextInputProps & {ref?: Ref<TextInput>};

/** Bare text entry. Whatever frames it shows the focus. */
export const Input = ({style, ...props}: InputProps) => {
  const styles = useStyles();
  const {secondary, accent, dark} = usePalette();
  return (
    <TextInput
      placeholderTextColor={secondary}
      cursorColor={accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      style={[styles.input, style]}
    />
  );
};

const useStyles = themedStyles(palette => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
