import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {usePalette} from '../../constants/palette';
import type {DatePickerProps} from '../device';

const STORED = {date: 'YYYY-MM-DD', time: 'HH:mm'};
const SHOWN = {date: 'MMM D, YYYY', time: 'HH:mm'};

// Here every wall-clock time exists exactly once, whatever the phone's own zone.
const PICKER_ZONE = 'UTC';

type SheetProps = Pick<DatePickerProps, 'mode' | 'label'> & {
  start: Date;
  onPick: (picked: Date) => void;
  onClose: () => void;
};

const IosPickerSheet = ({mode, label, start, onPick, onClose}: SheetProps) => {
  const {t} = useTranslation();
  const {dark, accentText} = usePalette();
  const [picked, setPicked] = useState(start);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} onPress={() => onPick(picked)} />
      }>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={picked}
        timeZoneName={PICKER_ZONE}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={accentText}
        onValueChange={(_event, date) => setPicked(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

export const PhoneDatePicker = ({
  mode,
  value,
  label,
  onChange,
  children,
}: DatePickerProps) => {
  const {t} = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const current = value ? moment.utc(value, STORED[mode]) : moment().utc(true);
  const shown = value ? current.format(SHOWN[mode]) : t('common.choose');

  const pick = (picked: Date) => {
    setSheetOpen(false);
    onChange(moment.utc(picked).format(STORED[mode]));
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSheetOpen(true);
    DateTimePickerAndroid.open({
      mode,
      value: current.toDate(),
      timeZoneName: PICKER_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => pick(date),
    });
  };

  return (
    <>
      <Touchable
        aria-label={t('common.labelled', {label, value: shown})}
        onPress={open}
        style={styles.field}>
        {children ?? (
          <Text
            tone={value ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={styles.value}>
            {shown}
          </Text>
        )}
      </Touchable>
      {sheetOpen && (
        <IosPickerSheet
          mode={mode}
          label={label}
          start={current.toDate()}
          onPick={pick}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  value: {paddingHorizontal: 16},
  picker: {alignSelf: 'center'},
});
