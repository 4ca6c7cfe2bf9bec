import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius} from '../constants/theme';
import {Text} from './Text';

type Props = {name: string; size?: number};

export const Avatar = ({name, size = 40}: Props) => {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <Text
        variant={size > 48 ? 'title' : 'strong'}
        tone="accent"
        allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.tintLine,
    backgroundColor: palette.tint,
  },
}));
