import {useMemo} from 'react';
import {formatsFor} from '../utils/format';
import {useVenue} from './hooks';

export const useFormat = () => {
  const venue = useVenue();
  return useMemo(() => formatsFor(venue), [venue]);
};
