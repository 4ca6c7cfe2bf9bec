import {useWindowDimensions} from 'react-native';
import {breakpoint} from '../constants/theme';

export const useLayout = () => {
  const {width} = useWindowDimensions();
  return {
    /** There is room for a list beside its detail. */
    split: width >= breakpoint.split,
    rail: width >= breakpoint.rail,
  };
};
