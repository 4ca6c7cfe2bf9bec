import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../utils/useLayout';

/** The room to leave for the home bar: none where the tab bar leaves it. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  const {rail} = useLayout();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return inTabs && !rail ? 0 : bottom;
};
