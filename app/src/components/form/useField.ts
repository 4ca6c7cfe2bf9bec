import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export type FieldProps<Values extends FieldValues, Output> = {
  form: {control: Control<Values, unknown, Output>; submit: () => void};
  name: Path<NoInfer<Values>>;
  label: string;
  hint?: string;
  /** Says so beside the label, and lets a picked value be cleared. */
  optional?: boolean;
  disabled?: boolean;
};

/** A form's value, and what `FieldFrame` shows round it. */
export const useField = <Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  optional,
  disabled,
}: FieldProps<Values, Output>) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const error =
    fieldState.error &&
    t(`validation.${fieldState.error.message}`, {
      defaultValue: t('validation.invalid'),
    });
  return {field, frame: {label, hint, optional, disabled, error}};
};
