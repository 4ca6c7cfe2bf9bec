import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {MarkNotice} from '../../../components/MarkNotice';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {radius, scanColours} from '../../../constants/theme';
import {useAppSelector} from '../../../store/hooks';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {useHub} from '../hub/useHub';
import {colourOf, type ScanOutcome} from './scanOutcome';

type Props = {outcome: ScanOutcome};

const icons = {green: Check, amber: TriangleAlert, red: X};

/** A verdict's icon and words, so that its colour never stands alone. */
export const ScanWords = ({outcome}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {book} = useHub();
  const syncedAt = useAppSelector(state => state.door.syncedAt);
  const {ticket, reason, mark, failure, decidedAlone} = outcome;
  const isBanned = mark?.kind === 'banned';
  const colour = colourOf(outcome);
  const {fill, text: color} = scanColours[colour];
  const Icon = isBanned ? Ban : icons[colour];

  const titleOf = () => {
    if (failure) return t('door.result.notSaved');
    if (reason) return t(`queue.refusals.${reason}`);
    return t(isBanned ? 'door.result.banned' : 'door.result.admitted');
  };

  const explanationOf = () => {
    if (reason === 'already_used' && ticket?.firstScan) {
      const time = format.time(ticket.firstScan.at);
      const name = book.members.get(ticket.firstScan.memberId)?.displayName;
      return name
        ? t('door.result.firstScanBy', {time, name})
        : t('door.result.firstScan', {time});
    }
    if (reason === 'unknown_code' && decidedAlone && syncedAt)
      return t('door.result.lastSync', {time: format.time(syncedAt)});
    if (reason === 'unknown_code') return t('door.result.unknownHint');
    return isBanned && !reason ? t('door.result.bannedHint') : failure;
  };

  const title = titleOf();
  const explanation = explanationOf();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      joinDetails(title, ticket?.name),
    );
  }, [title, ticket]);

  return (
    <>
      <View style={[styles.badge, {backgroundColor: color}]}>
        <Icon size={64} strokeWidth={2.5} color={fill} />
      </View>
      <Text
        variant="display"
        centred
        maxFontSizeMultiplier={1.2}
        style={[styles.title, {color}]}>
        {title}
      </Text>
      {ticket && (
        <Stack gap={4} style={styles.column}>
          <Text variant="display" centred numberOfLines={3} style={{color}}>
            {ticket.name || t('door.party.unnamed')}
          </Text>
          <Text variant="subheading" centred style={{color}}>
            {joinDetails(ticket.typeName, ticket.eventName)}
          </Text>
        </Stack>
      )}
      {mark && (
        <View style={styles.column}>
          <MarkNotice mark={mark} />
        </View>
      )}
      {explanation ? (
        <Text
          variant="heading"
          centred
          figures
          style={[styles.column, {color}]}>
          {explanation}
        </Text>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  title: {fontSize: 44, lineHeight: 48},
  column: {width: '100%', maxWidth: 480},
});
