import {promoterRoutes} from '@ropeline/core/contract/promoters';
import {addEndpoints, mutation, query} from './api';

export const {
  usePromoterEarningsQuery,
  usePromoterQuery,
  useOwnAllowanceQuery,
  useSetPromoterTermsMutation,
} = addEndpoints(build => ({
  promoterEarnings: query(build, promoterRoutes.report),
  promoter: query(build, promoterRoutes.read),
  ownAllowance: query(build, promoterRoutes.allowance),
  setPromoterTerms: mutation(build, promoterRoutes.setTerms),
}));
