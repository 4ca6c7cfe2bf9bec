import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {Card} from '../Card';
import {IconBadge} from '../IconBadge';
import {Text} from '../Text';

type Props = ComponentProps<typeof Card> & {
  /** Says what will fill the card, in place of its children. */
  empty?: string | false;
};

/** A card for a chart or a table, as tall as its neighbour. */
export const FiguresCard = ({empty, children, ...card}: Props) => {
  const styles = useStyles();
  return (
    <Card {...card} style={styles.card}>
      {empty ? (
        <View style={styles.empty}>
          <IconBadge icon={ChartColumn} />
          <Text variant="small" tone="secondary" centred>
            {empty}
          </Text>
        </View>
      ) : (
        children
      )}
    </Card>
  );
};

const useStyles = themedStyles(palette => ({
  card: {flexGrow: 1},
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
    borderRadius: radius.panel,
    backgroundColor: palette.panel,
  },
}));
