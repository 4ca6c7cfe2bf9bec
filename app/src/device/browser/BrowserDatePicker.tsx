import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type CSSProperties} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import {typeScale} from '../../constants/theme';
import {formatDate} from '../../utils/format';
import type {DatePickerProps} from '../device';

export const BrowserDatePicker = ({
  mode,
  value,
  label,
  onChange,
  children,
}: DatePickerProps) => {
  const {t} = useTranslation();
  const {text, secondary, dark} = usePalette();
  const [isTyping, setTyping] = useState(false);
  const Icon = mode === 'date' ? CalendarDays : Clock;
  const written = value && mode === 'date' ? formatDate(value) : value;

  // A browser writes dates and times its own way, so that shows only during typing.
  const face =
    children ??
    (!isTyping && (
      <Inline aria-hidden gap={4} spread style={styles.face}>
        <Text tone={value ? 'primary' : 'secondary'} numberOfLines={1}>
          {written || t('common.choose')}
        </Text>
        <Icon size={18} color={secondary} />
      </Inline>
    ));

  return (
    <View style={styles.frame}>
      {face}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={event => onChange(event.target.value)}
        onClick={event => face && event.currentTarget.showPicker()}
        onKeyDown={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{
          ...input,
          color: value ? text : secondary,
          colorScheme: dark ? 'dark' : 'light',
          opacity: face ? 0 : 1,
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
  face: {paddingLeft: 16, paddingRight: 12},
  frame: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
