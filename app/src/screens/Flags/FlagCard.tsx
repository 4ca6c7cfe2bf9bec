import type {Flag} from '@ropeline/core/contract/flags';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMarkFlagMutation} from '../../api/flags';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';
import {useAction} from '../../components/useAction';
import {GUTTER} from '../../constants/theme';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {flagSentence} from './flagSentence';

type Props = {flag: Flag};

const ICONS = {
  duplicate_scan: ScanLine,
  invalid_ticket: TicketX,
  over_party_size: Users,
  party_not_expected: Users,
  price_mismatch: Banknote,
  promotion_misused: BadgePercent,
  oversold: TicketX,
  sale_withdrawn: Banknote,
  late_sync: Clock,
  refused: Ban,
};

export const FlagCard = memo(({flag}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, kind, at, handledAt, handledByName} = flag;
  const [markFlag] = useMarkFlagMutation();
  const toggle = useAction(async () => {
    await markFlag({params: {id}, body: {handled: !handledAt}}).unwrap();
    toast.success(t(handledAt ? 'flags.reopened' : 'flags.marked'));
  });

  return (
    <Card
      title={t(`flags.kinds.${kind}`)}
      detail={format.dateTime(at)}
      action={<IconBadge icon={ICONS[kind]} />}
      style={styles.card}>
      <Inline wrap>
        <Stack gap={4} style={styles.words}>
          <Text>{flagSentence(flag, format)}</Text>
          {handledAt !== null && (
            <Text variant="small" tone="green">
              {joinDetails(
                t('flags.handledBy', {name: handledByName}),
                format.dateTime(handledAt),
              )}
            </Text>
          )}
        </Stack>
        <Button
          variant="outlined"
          size="small"
          icon={handledAt ? undefined : Check}
          label={t(handledAt ? 'flags.reopen' : 'flags.mark')}
          busy={toggle.busy}
          onPress={toggle.run}
        />
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 12, marginHorizontal: GUTTER, marginTop: 12},
  words: {flexGrow: 1, flexBasis: 240},
});
