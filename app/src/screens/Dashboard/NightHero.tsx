import {
  MOST_FLAGS_COUNTED,
  type Dashboard,
} from '@ropeline/core/contract/dashboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {PaletteContext} from '../../constants/palette';
import {doorPalette, radius} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useTonight} from '../../store/clock';
import {useOnline} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {useLayout} from '../../utils/useLayout';
import {Crowd} from './Crowd';
import {StageLights} from './StageLights';

type Props = {figures: Dashboard};

const LONG_NAME = 40;

/** The night at a glance, in the door's dark palette, with its main action. */
export const NightHero = ({figures}: Props) => {
  const {split} = useLayout();
  return (
    <PaletteContext value={doorPalette}>
      <View style={[styles.hero, split && styles.wideHero]}>
        <StageLights />
        <Stack gap={20} style={split && styles.fill}>
          <Billing figures={figures} />
          {split && <Actions figures={figures} />}
        </Stack>
        <Crowd figures={figures} />
        {!split && <Actions figures={figures} />}
      </View>
    </PaletteContext>
  );
};

const NightStatus = ({night}: {night: string}) => {
  const {t} = useTranslation();
  const tonight = useTonight();
  const online = useOnline();
  if (night < tonight) return <Chip label={t('dashboard.hero.over')} />;
  if (night > tonight) return <Chip label={t('dashboard.hero.upcoming')} />;
  return online ? (
    <Chip tone="green" icon={Radio} label={t('dashboard.hero.live')} />
  ) : (
    <Chip tone="amber" label={t('dashboard.hero.paused')} />
  );
};

const Billing = ({figures: {night, events}}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [event, ...others] = events;
  return (
    <Stack gap={8}>
      <Inline wrap gap={8}>
        <NightStatus night={night} />
        <Text variant="small" figures>
          {joinDetails(
            event
              ? t('common.hours', {
                  from: format.time(event.startsAt),
                  to: format.time(event.endsAt),
                })
              : t('dashboard.hero.noEvent'),
            others.length > 0 &&
              t('dashboard.hero.moreEvents', {count: others.length}),
          )}
        </Text>
      </Inline>
      <Text
        role="heading"
        aria-level={2}
        variant={event && event.name.length > LONG_NAME ? 'heading' : 'display'}
        numberOfLines={3}>
        {event?.name ??
          t('dashboard.hero.weekdayNight', {
            weekday: moment.utc(night).format('dddd'),
          })}
      </Text>
    </Stack>
  );
};

const useMainAction = ({night, events: [event]}: Dashboard): ButtonProps => {
  const {t} = useTranslation();
  const go = useGo();
  const tonight = useTonight();
  if (night === tonight) {
    return {
      icon: ScanLine,
      label: t('dashboard.hero.openDoor'),
      onPress: () => go.to('Door'),
    };
  }
  if (night < tonight) {
    return {
      icon: Wallet,
      label: t('closeOut.title'),
      onPress: () => go.to('CloseOut', {night}),
    };
  }
  return event
    ? {
        icon: Ticket,
        label: t('dashboard.hero.ticketSales'),
        onPress: () => go.to('TicketSales', {id: event.id}),
      }
    : {
        icon: CalendarPlus,
        label: t('events.create'),
        onPress: () => go.to('EventEditor'),
      };
};

const Actions = ({figures}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const {split} = useLayout();
  const mainAction = useMainAction(figures);
  const count = figures.openFlags;
  const shown = count < MOST_FLAGS_COUNTED ? `${count}` : `${count}+`;
  const flags = t('dashboard.hero.flags', {count, shown});
  return (
    <Inline wrap gap={8}>
      <Button {...mainAction} style={!split && styles.fill} />
      {count > 0 && (
        <Button
          variant="outlined"
          icon={Flag}
          label={split ? flags : shown}
          spokenLabel={flags}
          onPress={() => go.to('Flags')}
        />
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: 16,
    padding: 20,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: doorPalette.page,
  },
  wideHero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    paddingHorizontal: 28,
  },
  fill: {flex: 1},
});
