import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {radius} from '../constants/theme';
import {useLayout} from '../utils/useLayout';
import {Button} from './Button';
import {IconButton} from './IconButton';

export type ScreenAction = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

type Props = ScreenAction & {
  variant?: 'main' | 'outlined';
  alwaysLabelled?: boolean;
};

/** An icon in a header, with its label where a laptop has room for it. */
export const HeaderButton = ({alwaysLabelled, ...action}: Props) => {
  const {rail} = useLayout();
  return rail || alwaysLabelled ? (
    <Button variant="outlined" {...action} size="small" style={styles.pill} />
  ) : (
    <IconButton {...action} />
  );
};

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 16, borderRadius: radius.round},
});
