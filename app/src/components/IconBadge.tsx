import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius} from '../constants/theme';

type Props = {icon: LucideIcon};

export const IconBadge = ({icon: Icon}: Props) => {
  const styles = useStyles();
  const {accentText} = usePalette();
  return (
    <View style={styles.badge}>
      <Icon size={18} color={accentText} />
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: palette.tint,
  },
}));
