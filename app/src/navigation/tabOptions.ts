import type {
  BottomTabNavigationOptions,
  BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';
import type {ParamListBase} from '@react-navigation/native';

/** A browser only stacks the other tabs behind, where the Tab key still finds them. */
export const tabOptions = ({
  route,
  navigation,
}: BottomTabScreenProps<ParamListBase>): BottomTabNavigationOptions => {
  const {routes, index} = navigation.getState();
  return {
    headerShown: false,
    sceneStyle: {display: routes[index]?.key === route.key ? 'flex' : 'none'},
  };
};
