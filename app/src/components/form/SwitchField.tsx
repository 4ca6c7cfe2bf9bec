import type {FieldValues} from 'react-hook-form';
import {SwitchRow} from '../SwitchRow';
import {useField, type FieldProps} from './useField';

export const SwitchField = <Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) => {
  const {field, frame} = useField(props);
  return (
    <SwitchRow
      {...frame}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
};
