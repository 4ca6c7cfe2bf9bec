import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius} from '../../constants/theme';
import {Input, type InputProps} from '../Input';
import {Text} from '../Text';
import {FieldBox} from './FieldBox';
import type {FrameProps} from './FieldFrame';

export type TextBoxProps = FrameProps &
  InputProps & {
    /** Such as "USD" or "%". */
    unit?: string;
    /** An icon button at the right. */
    action?: ReactNode;
  };

/** A labelled text input that needs no form. */
export const TextBox = ({
  label,
  hint,
  error,
  optional,
  disabled,
  unit,
  action,
  style,
  ...input
}: TextBoxProps) => (
  <FieldBox {...{label, hint, error, optional, disabled}}>
    <Input
      aria-label={label}
      aria-invalid={Boolean(error)}
      readOnly={disabled}
      {...input}
      style={[
        styles.input,
        Boolean(unit) && styles.beforeUnit,
        input.multiline && styles.multiline,
        style,
      ]}
    />
    {unit ? (
      <Text variant="label" tone="secondary" style={styles.unit}>
        {unit}
      </Text>
    ) : null}
    {action}
  </FieldBox>
);

const styles = StyleSheet.create({
  input: {paddingHorizontal: 16, borderRadius: radius.tile},
  multiline: {minHeight: 96, paddingVertical: 12, textAlignVertical: 'top'},
  beforeUnit: {paddingRight: 4},
  unit: {paddingRight: 12},
});
