import type {CSSProperties} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../constants/palette';
import {typeScale} from '../../constants/theme';
import type {DatePickerProps} from '../device';

export const BrowserDatePicker = ({
  mode,
  value,
  label,
  onChange,
  children,
}: DatePickerProps) => {
  const {text, secondary, dark} = usePalette();
  return (
    <View style={styles.frame}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={event => onChange(event.target.value)}
        onClick={event => children && event.currentTarget.showPicker()}
        style={{
          ...input,
          color: value ? text : secondary,
          colorScheme: dark ? 'dark' : 'light',
          opacity: children ? 0 : 1,
        }}
      />
    </View>
  );
};

const input: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: '0 12px 0 16px',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: 'inherit',
  fontSize: typeScale.body.fontSize,
};

const styles = StyleSheet.create({
  frame: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
