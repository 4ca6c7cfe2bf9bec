import type {FieldValues} from 'react-hook-form';
import {DateTimeBox} from './DateTimeBox';
import {useField, type FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  'disabled'
> & {mode: 'date' | 'time'};

export const DateTimeField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const {field, frame} = useField(props);
  return (
    <DateTimeBox
      {...frame}
      mode={props.mode}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
};
