import type {TicketDetail} from '@ropeline/core/contract/tickets';
import {isStanding} from '@ropeline/core/soldTickets';
import {formatTicketCode} from '@ropeline/core/ticketCodes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EventBackdrop} from '../../../components/EventBackdrop';
import {Inline} from '../../../components/Inline';
import {QrPicture} from '../../../components/QrPicture';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {themedStyles} from '../../../constants/palette';
import {radius, shadow} from '../../../constants/theme';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {TicketStatusChip} from './TicketStatusChip';

type Props = {ticket: TicketDetail};

export const TicketFace = ({ticket}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const originName = t(`tickets.origins.${ticket.origin}`);

  return (
    <View role="group" aria-label={t('tickets.title')} style={styles.ticket}>
      <View style={styles.top}>
        <EventBackdrop seed={ticket.eventId} />
        <Text variant="heading" style={styles.light}>
          {ticket.eventName}
        </Text>
        <Text variant="small" figures style={styles.light}>
          {format.dateTime(ticket.eventStartsAt)}
        </Text>
      </View>
      <Inline style={styles.holder}>
        <View style={styles.names}>
          <Text variant="subheading">{ticket.buyerName || originName}</Text>
          <Text variant="small" tone="secondary">
            {joinDetails(ticket.typeName, ticket.buyerName && originName)}
          </Text>
        </View>
        <TicketStatusChip status={ticket.status} />
      </Inline>
      <Stack gap={12} style={styles.code}>
        <View style={!isStanding(ticket) && styles.blocked}>
          <QrPicture value={ticket.code} label={t('tickets.code')} size={148} />
        </View>
        <Text
          variant="strong"
          figures
          centred
          selectable
          style={styles.letters}>
          {formatTicketCode(ticket.code)}
        </Text>
      </Stack>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  ticket: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  top: {padding: 16, paddingTop: 48, backgroundColor: palette.onAccent},
  light: {color: palette.white},
  holder: {padding: 16},
  names: {flex: 1},
  code: {
    padding: 20,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.panel,
  },
  blocked: {opacity: 0.2},
  letters: {letterSpacing: 1},
}));
