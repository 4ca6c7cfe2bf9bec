import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/IconBadge';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles, usePalette} from '../../../constants/palette';
import {joinDetails} from '../../../utils/format';
import type {DoorEvents} from './useDoorEvents';

type Props = {events: DoorEvents; onChange: () => void};

/** Names what this door admits. It is a button only when there is a choice. */
export const EventsLine = ({events: {passing, admitted}, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {secondary} = usePalette();
  const names = joinDetails(...admitted.map(event => event.name));
  const hasChoice = passing.length > 1;
  const line = (
    <Inline style={styles.line}>
      <IconBadge icon={Ticket} />
      <Text
        variant="strong"
        tone={names ? 'primary' : 'secondary'}
        numberOfLines={2}
        style={styles.names}>
        {names || t('door.scan.noEvent')}
      </Text>
      {hasChoice && <ChevronDown size={24} color={secondary} />}
    </Inline>
  );

  return hasChoice ? (
    <Touchable
      aria-label={t('door.scan.events.change', {names})}
      onPress={onChange}
      style={styles.button}>
      {line}
    </Touchable>
  ) : (
    line
  );
};

const useStyles = themedStyles(palette => ({
  button: {minHeight: palette.target, justifyContent: 'center'},
  line: {paddingVertical: 4, paddingLeft: 4, paddingRight: 16},
  names: {flex: 1},
}));
