import {skipToken} from '@reduxjs/toolkit/query';
import {MINUTE_MS, toMillis} from '@ropeline/core/nights';
import {useOwnAllowanceQuery} from '../../api/promoters';
import {useNow} from '../../store/clock';
import {useCan} from '../../store/hooks';

/** What a promoter may still list on a night. Other roles have no limit. */
export const useAllowance = (night: string) => {
  const isPromoter = useCan('promoters.own');
  const now = useNow(MINUTE_MS);
  const {currentData} = useOwnAllowanceQuery(
    isPromoter ? {query: {night}} : skipToken,
  );
  return (
    currentData && {
      ...currentData,
      isClosed: now >= toMillis(currentData.closesAt),
    }
  );
};
