import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextBox} from './TextBox';
import {useField, type FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  parse: (typed: string) => number | null;
  write: (value: number) => string;
  inputMode: 'numeric' | 'decimal';
  unit?: string;
  /** The value of an empty field. */
  blank?: 0 | null;
};

/** Shows text and holds a number. Text that is no number is held as it is, for the schema to refuse. */
export const ParsedField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const {form, parse, write, inputMode, unit, blank = null} = props;
  const {field, frame} = useField(props);
  const [typed, setTyped] = useState('');

  const read = (text: string) =>
    text.trim() === '' ? blank : (parse(text) ?? text);
  const value: number | string | null = field.value ?? blank;
  const written = typeof value === 'number' ? write(value) : (value ?? '');

  return (
    <TextBox
      {...frame}
      ref={field.ref}
      unit={unit}
      inputMode={inputMode}
      autoComplete="off"
      placeholder={blank === null ? undefined : write(blank)}
      // What was typed stays as typed, unless the form has set another value.
      value={read(typed) === value ? typed : written}
      onChangeText={text => {
        setTyped(text);
        field.onChange(read(text));
      }}
      onBlur={field.onBlur}
      onSubmitEditing={form.submit}
    />
  );
};
