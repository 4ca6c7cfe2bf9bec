import type {VenueEvent} from '@ropeline/core/contract/events';
import {eventStateOf} from '@ropeline/core/eventStates';
import {DAY_MS, MINUTE_MS, toMillis} from '@ropeline/core/nights';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {EventBackdrop} from '../../components/EventBackdrop';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {themedStyles} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {useNow, useTonight} from '../../store/clock';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {SaleStateChip} from './SaleStateChip';

type Props = {
  event: VenueEvent;
  /** Short, for above the event's own figures. */
  banner?: boolean;
};

export const Poster = ({event, banner}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const tonight = useTonight();
  const {night, totals} = event;
  const isLong = toMillis(event.endsAt) - toMillis(event.startsAt) >= DAY_MS;
  const isThisYear = night.slice(0, 4) === tonight.slice(0, 4);

  return (
    <View style={[styles.poster, !banner && styles.tall]}>
      <EventBackdrop seed={event.id} />
      <Inline gap={8}>
        <SaleStateChip state={eventStateOf(event, now)} />
        {night === tonight && (
          <Chip tone="amber" label={t('common.night.tonight')} />
        )}
      </Inline>
      <View>
        <Text variant="heading" numberOfLines={2} style={styles.light}>
          {event.name}
        </Text>
        <Text variant="small" figures style={styles.light}>
          {joinDetails(
            isThisYear ? format.night(night) : format.date(night),
            t('common.hours', {
              from: format.time(event.startsAt),
              to: (isLong ? format.dateTime : format.time)(event.endsAt),
            }),
          )}
        </Text>
        {!banner && totals.quantity > 0 && (
          <Inline spread wrap gap={4} style={styles.figures}>
            <Text variant="label" figures style={styles.light}>
              {t('events.soldOf', {
                sold: format.count(totals.sold),
                quantity: format.count(totals.quantity),
              })}
            </Text>
            <Text variant="label" figures style={styles.light}>
              {format.money(totals.revenueCents)}
            </Text>
          </Inline>
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  poster: {
    justifyContent: 'space-between',
    gap: 16,
    padding: 16,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.onAccent,
  },
  tall: {minHeight: 196},
  light: {color: palette.white},
  figures: {marginTop: 12},
}));
