import {
  GROUP_OF_ACTIVITY,
  type Activity,
} from '@ropeline/core/contract/activity';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import {View} from 'react-native';
import {MenuRow} from '../../components/MenuRow';
import {themedStyles} from '../../constants/palette';
import {GUTTER} from '../../constants/theme';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {activitySentence} from './activitySentence';

type Props = {line: Activity};

const ICONS = {
  refunds: HandCoins,
  comps: Gift,
  undos: Undo,
  cash: Banknote,
  prices: Tag,
  staff: Users,
  venue: Store,
};

const useLink = ({detail}: Activity) => {
  const go = useGo();
  if (detail.kind === 'refund') return () => go.to('Sale', {id: detail.saleId});
  if (detail.kind === 'void')
    return () => go.to('Ticket', {id: detail.ticketId});
  return undefined;
};

export const ActivityRow = memo(({line}: Props) => {
  const styles = useStyles();
  const format = useFormat();
  const open = useLink(line);
  return (
    <View style={styles.row}>
      <MenuRow
        icon={ICONS[GROUP_OF_ACTIVITY[line.detail.kind]]}
        label={activitySentence(line, format)}
        detail={format.dateTime(line.at)}
        onPress={open}
      />
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  row: {
    marginHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
}));
