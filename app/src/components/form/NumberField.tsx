import type {FieldValues} from 'react-hook-form';
import {ParsedField} from './ParsedField';
import type {FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  unit?: string;
};

const parse = (typed: string) =>
  /^\d+$/.test(typed.trim()) ? Number(typed) : null;

/** Holds a whole number, or null when empty. */
export const NumberField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => (
  <ParsedField {...props} inputMode="numeric" parse={parse} write={String} />
);
