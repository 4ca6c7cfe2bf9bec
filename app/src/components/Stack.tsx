import {View, type ViewProps} from 'react-native';

type Props = ViewProps & {gap?: number};

export const Stack = ({gap = 16, style, ...props}: Props) => (
  <View {...props} style={[{gap}, style]} />
);
