import {parseAmount, plainAmount} from '@ropeline/core/money';
import type {FieldValues} from 'react-hook-form';
import {useVenue} from '../../store/hooks';
import {ParsedField} from './ParsedField';
import type {FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  /** The value of an empty field, which is otherwise null. */
  blank?: 0;
};

/** Holds minor units of the venue's currency. */
export const MoneyField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const {currency} = useVenue();
  return (
    <ParsedField
      {...props}
      inputMode="decimal"
      unit={currency}
      parse={typed => parseAmount(typed, currency)}
      write={amount => plainAmount(amount, currency)}
    />
  );
};
