import type {ReactNode} from 'react';
import {Touchable} from '../../components/Touchable';
import {themedStyles} from '../../constants/palette';
import {radius, shadow} from '../../constants/theme';

type Props = {onPress: () => void; children: ReactNode};

export const CardButton = (props: Props) => {
  const styles = useStyles();
  return <Touchable {...props} style={styles.card} />;
};

const useStyles = themedStyles(palette => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
}));
