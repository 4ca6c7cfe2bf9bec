import Check from 'lucide-react-native/icons/check';
import {Chip} from '../../components/Chip';
import {Text} from '../../components/Text';
import {useFormat} from '../../store/useFormat';
import {differenceWords} from './drawerWords';

type Props = {cents: number; large?: boolean};

const toneOf = (cents: number) => {
  if (cents === 0) return 'green';
  return cents < 0 ? 'red' : 'amber';
};

export const Difference = ({cents, large}: Props) => {
  const words = differenceWords(cents, useFormat());
  return large ? (
    <Text variant="heading" tone={toneOf(cents)} figures>
      {words}
    </Text>
  ) : (
    <Chip
      tone={toneOf(cents)}
      icon={cents === 0 ? Check : undefined}
      label={words}
    />
  );
};
