import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/useDevice';
import {IconButton} from '../IconButton';
import {FieldBox} from './FieldBox';
import type {FrameProps} from './FieldFrame';

type Props = Omit<FrameProps, 'disabled'> & {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange: (value: string | null) => void;
};

/** A labelled date or time picker that needs no form. */
export const DateTimeBox = ({mode, value, onChange, ...frame}: Props) => {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const {label, optional} = frame;
  return (
    <FieldBox {...frame}>
      <DatePicker
        mode={mode}
        label={label}
        value={value}
        onChange={picked => onChange(picked || null)}
      />
      {optional && value !== null && (
        <IconButton
          icon={X}
          variant="quiet"
          label={t('common.clearField', {label})}
          onPress={() => onChange(null)}
        />
      )}
    </FieldBox>
  );
};
