import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Option} from '../option';
import {SelectBox} from './SelectBox';
import {useField, type FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<string | number | null>[];
};

/** An optional one also offers "None", which is null. */
export const SelectField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const {t} = useTranslation();
  const {field, frame} = useField(props);
  const none = props.optional ? [{value: null, label: t('common.none')}] : [];
  return (
    <SelectBox
      {...frame}
      options={[...none, ...props.options]}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
};
