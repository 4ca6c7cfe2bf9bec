import {night as nightSchema} from '@ropeline/core/contract/fields';
import {addNights} from '@ropeline/core/nights';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {themedStyles, usePalette} from '../constants/palette';
import {radius} from '../constants/theme';
import {useDevice} from '../device/useDevice';
import {useTonight} from '../store/clock';
import {useFormat} from '../store/useFormat';
import {joinDetails} from '../utils/format';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {night: string; onChange: (night: string) => void};

export const NightPicker = ({night, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accentText} = usePalette();
  const {DatePicker} = useDevice();
  const format = useFormat();
  const tonight = useTonight();
  const isThisYear = night.slice(0, 4) === tonight.slice(0, 4);

  // A browser reports a date while its year is still half typed.
  const pick = (picked: string) => {
    if (nightSchema.safeParse(picked).success) onChange(picked);
  };

  return (
    <Inline gap={0} style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        variant="quiet"
        label={t('common.night.previous')}
        onPress={() => pick(addNights(night, -1))}
      />
      <DatePicker
        mode="date"
        label={t('common.night.pick')}
        value={night}
        onChange={pick}>
        <Inline gap={8} style={styles.night}>
          <CalendarDays size={18} color={accentText} />
          <Text variant="strong" numberOfLines={1}>
            {joinDetails(
              night === tonight && t('common.night.tonight'),
              isThisYear ? format.night(night) : format.date(night),
            )}
          </Text>
        </Inline>
      </DatePicker>
      {night !== tonight && (
        <IconButton
          icon={Undo}
          variant="quiet"
          label={t('common.night.backToTonight')}
          onPress={() => onChange(tonight)}
        />
      )}
      <IconButton
        icon={ChevronRight}
        variant="quiet"
        label={t('common.night.next')}
        onPress={() => pick(addNights(night, 1))}
      />
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  picker: {
    minWidth: 280,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  night: {justifyContent: 'center'},
}));
