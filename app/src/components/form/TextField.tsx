import type {FieldValues} from 'react-hook-form';
import {TextBox, type TextBoxProps} from './TextBox';
import {useField, type FieldProps} from './useField';

const keyboards = {
  text: {autoComplete: 'off'},
  name: {autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'off'},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  code: {autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false},
  // iOS lifts a field above the keyboard only if it does not scroll by itself.
  note: {multiline: true, scrollEnabled: false, onSubmitEditing: undefined},
} as const;

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  TextBoxProps & {kind?: keyof typeof keyboards};

export const TextField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => {
  const {field, frame} = useField(props);
  const {form, name, kind = 'text', ...input} = props;
  return (
    <TextBox
      onSubmitEditing={form.submit}
      {...keyboards[kind]}
      {...input}
      {...frame}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
};
