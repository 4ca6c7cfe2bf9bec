import {useIsFocused} from '@react-navigation/native';
import {useDashboardQuery} from '../../api/reports';

/** Live while in view. Under another screen it rests on its last figures. */
export const useDashboard = (night: string) => {
  const query = useDashboardQuery(
    {query: {night}},
    {skip: !useIsFocused(), refetchOnMountOrArgChange: true},
  );
  return {
    ...query,
    currentData: query.data?.night === night ? query.data : undefined,
  };
};
