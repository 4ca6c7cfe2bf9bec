import {nightRange, type NightRange} from '@ropeline/core/contract/reports';
import {presetRanges, RANGE_PRESETS} from '@ropeline/core/ranges';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius} from '../constants/theme';
import {useTonight} from '../store/clock';
import {Button} from './Button';
import {Columns} from './Columns';
import {DateTimeBox} from './form/DateTimeBox';
import {Inline} from './Inline';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useRangeText} from './useRangeText';

type Props = {range: NightRange; onChange: (range: NightRange) => void};

const usePresets = ({from, to}: NightRange) => {
  const ranges = presetRanges(useTonight());
  const chosen = RANGE_PRESETS.find(
    preset => ranges[preset].from === from && ranges[preset].to === to,
  );
  return {ranges, chosen};
};

/** Picks a run of nights: a preset, or a first and a last night. */
export const RangePicker = ({range, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accentText, secondary} = usePalette();
  const {chosen} = usePresets(range);
  const [open, setOpen] = useState(false);
  const dates = useRangeText(range);

  return (
    <>
      <Touchable
        aria-label={t('common.labelled', {
          label: t('common.range.title'),
          value: dates,
        })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.picker}>
        <CalendarRange size={18} color={accentText} />
        <View style={styles.words}>
          <Text variant="strong">
            {chosen ? t(`common.range.presets.${chosen}`) : dates}
          </Text>
          {chosen && (
            <Text variant="caption" tone="secondary">
              {dates}
            </Text>
          )}
        </View>
        <ChevronDown size={20} color={secondary} />
      </Touchable>
      {open && (
        <RangeSheet
          range={range}
          onClose={() => setOpen(false)}
          onChange={picked => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
};

const RangeSheet = ({
  range,
  onChange,
  onClose,
}: Props & {onClose: () => void}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {ranges, chosen} = usePresets(range);
  const [from, setFrom] = useState<string | null>(range.from);
  const [to, setTo] = useState<string | null>(range.to);
  const typed = nightRange.safeParse({from, to});
  const errorAt = (field: keyof NightRange) => {
    const issue = typed.error?.issues.find(({path}) => path[0] === field);
    if (!issue) return undefined;
    return t(
      issue.message === 'date' ? 'validation.date' : 'common.range.backwards',
    );
  };

  return (
    <Sheet
      title={t('common.range.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.range.apply')}
          disabled={!typed.success}
          onPress={() => typed.success && onChange(typed.data)}
        />
      }>
      <Inline
        wrap
        gap={8}
        role="radiogroup"
        aria-label={t('common.range.quick')}>
        {RANGE_PRESETS.map(preset => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === chosen}
            onPress={() => onChange(ranges[preset])}
            style={[styles.preset, preset === chosen && styles.chosen]}>
            <Text
              variant="label"
              tone={preset === chosen ? 'onAccent' : 'primary'}>
              {t(`common.range.presets.${preset}`)}
            </Text>
          </Touchable>
        ))}
      </Inline>
      <Columns minWidth={150} max={2} gap={12}>
        <DateTimeBox
          mode="date"
          label={t('common.range.from')}
          value={from}
          error={errorAt('from')}
          onChange={setFrom}
        />
        <DateTimeBox
          mode="date"
          label={t('common.range.to')}
          value={to}
          error={errorAt('to')}
          onChange={setTo}
        />
      </Columns>
    </Sheet>
  );
};

const useStyles = themedStyles(palette => {
  const pill = {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  } as const;
  return {
    picker: {...pill, gap: 12, minHeight: 50},
    words: {flex: 1},
    preset: {...pill, minHeight: palette.target},
    chosen: {borderColor: palette.accent, backgroundColor: palette.accent},
  };
});
