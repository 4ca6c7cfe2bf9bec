import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius, shadow} from '../constants/theme';
import {SectionTitle} from './SectionTitle';

type Props = {
  title?: string;
  detail?: string;
  action?: ReactNode;
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export const Card = ({
  title,
  detail,
  action,
  tinted,
  style,
  children,
}: Props) => {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, tinted && styles.tinted, style]}>
      {title ? (
        <SectionTitle title={title} detail={detail} action={action} />
      ) : null}
      {children}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  card: {
    gap: 16,
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
  tinted: {borderColor: palette.tintLine, backgroundColor: palette.tint},
}));
