import {standingScan} from '@ropeline/core/door/verdicts';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  View,
  BackHandler,
  Platform,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/Button';
import {toast} from '../../../components/toast';
import {themedStyles} from '../../../constants/palette';
import {contentWidth, GUTTER, scanColours} from '../../../constants/theme';
import {useHub} from '../hub/useHub';
import {useSaving} from '../hub/useSaving';
import {colourOf, type ScanOutcome} from './scanOutcome';
import {ScanWords} from './ScanWords';

type Props = {outcome: ScanOutcome};

const GREEN_MS = 2000;

/** Not a modal, which would take the focus from a barcode scanner. */
export const ScanResult = ({outcome}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {door, book, showOutcome} = useHub();
  const saving = useSaving();
  const colour = colourOf(outcome);
  const clear = () => showOutcome(null);

  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (colourOf(outcome) !== 'green') return;
    // A VIP's note takes longer to read.
    const shownFor = outcome.mark ? 2 * GREEN_MS : GREEN_MS;
    const timer = setTimeout(() => showOutcome(null), shownFor);
    return () => clearTimeout(timer);
  }, [outcome, showOutcome]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      showOutcome(null);
      return true;
    });
    return () => back.remove();
  }, [showOutcome]);

  const {ticket, reason, mark} = outcome;
  const bannedCheckIn =
    ticket &&
    !reason &&
    mark?.kind === 'banned' &&
    standingScan(book, ticket.id);

  const turnAway = async (checkInId: string) => {
    if (!(await saving(door.undo(checkInId)))) return;
    clear();
    if (book.checkIns.get(checkInId)?.undone) toast.success(t('door.undone'));
    else toast.error(t('queue.refusals.undo_too_late'));
  };

  return (
    <View
      role="alert"
      aria-label={t('door.result.label')}
      style={[
        styles.result,
        {
          backgroundColor: scanColours[colour].fill,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={bannedCheckIn ? undefined : clear}
          style={[styles.grow, styles.words]}>
          <ScanWords outcome={outcome} />
        </Pressable>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          size="large"
          label={t(bannedCheckIn ? 'door.party.letIn' : 'door.result.next')}
          onPress={clear}
          style={bannedCheckIn ? styles.hollow : styles.solid}
        />
        {bannedCheckIn && (
          <Button
            variant="outlined"
            size="large"
            label={t('door.result.turnAway')}
            onPress={() => turnAway(bannedCheckIn.id)}
            style={styles.solid}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  result: {position: 'absolute', inset: 0},
  grow: {flexGrow: 1},
  words: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: GUTTER,
  },
  buttons: {
    width: '100%',
    maxWidth: contentWidth.narrow,
    alignSelf: 'center',
    gap: 12,
    padding: GUTTER,
  },
  solid: {borderColor: palette.page, backgroundColor: palette.page},
  hollow: {
    borderColor: scanColours.red.text,
    backgroundColor: scanColours.red.fill,
  },
}));
