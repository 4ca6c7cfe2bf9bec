import {
  setupStep,
  type Dashboard,
  type SetupStep,
} from '@ropeline/core/contract/dashboard';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedStyles, usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useRemembered} from '../../store/useRemembered';
import {useLayout} from '../../utils/useLayout';

const STEPS = setupStep.options;

const SCREENS = {
  cover: 'Covers',
  tables: 'Tables',
  staff: 'Staff',
  payments: 'PaymentSettings',
  event: 'EventEditor',
} as const;

const flag = z.boolean();

/** Leads a new venue through its set-up, until that is done or the guide is hidden. */
export const SetupGuide = ({done}: {done: Dashboard['setup']}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {split} = useLayout();
  const [isHidden, setHidden, isRead] = useRemembered(
    'setupGuideHidden',
    flag,
    false,
  );

  const next = STEPS.find(step => !done[step]);
  if (!isRead || isHidden || !next) return null;

  return (
    <Card
      tinted
      title={t('dashboard.setup.title')}
      detail={t('dashboard.setup.progress', {
        done: STEPS.filter(step => done[step]).length,
        all: STEPS.length,
      })}
      action={
        <IconButton
          icon={X}
          variant="quiet"
          label={t('dashboard.setup.hide')}
          onPress={() => setHidden(true)}
        />
      }>
      <View style={[styles.steps, split && styles.across]}>
        {STEPS.map(step => (
          <Step key={step} step={step} done={done[step]} next={step === next} />
        ))}
      </View>
    </Card>
  );
};

type StepProps = {step: SetupStep; done: boolean; next: boolean};

const Step = ({step, done, next}: StepProps) => {
  const {t} = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const {tones, secondary} = usePalette();
  const {split} = useLayout();
  return (
    <Touchable
      onPress={() => go.to(SCREENS[step])}
      style={[
        styles.step,
        split ? styles.fill : styles.row,
        next && styles.next,
      ]}>
      <View
        style={[styles.mark, done && styles.doneMark, next && styles.nextMark]}>
        {done ? (
          <Check size={16} strokeWidth={3} color={tones.green.text} />
        ) : (
          <Text variant="label">{STEPS.indexOf(step) + 1}</Text>
        )}
      </View>
      <View style={!split && styles.fill}>
        <Text variant="label">{t(`dashboard.setup.${step}.title`)}</Text>
        <Text
          variant="caption"
          tone={done ? 'green' : 'secondary'}
          style={styles.hint}>
          {done ? t('common.done') : t(`dashboard.setup.${step}.hint`)}
        </Text>
      </View>
      {!split && <ChevronRight size={20} color={secondary} />}
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  steps: {gap: 8},
  across: {flexDirection: 'row'},
  step: {
    gap: 12,
    padding: 12,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.tintLine,
    backgroundColor: palette.card,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  next: {borderColor: palette.accent},
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.fill,
  },
  doneMark: {backgroundColor: palette.tones.green.fill},
  nextMark: {backgroundColor: palette.accent},
  fill: {flex: 1},
  hint: {fontWeight: '500'},
}));
