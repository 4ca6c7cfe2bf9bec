import {flagRoutes} from '@ropeline/core/contract/flags';
import {addEndpoints, mutation, pagedQuery} from './api';

export const {useFlagsInfiniteQuery, useMarkFlagMutation} = addEndpoints(
  build => ({
    flags: pagedQuery(build, flagRoutes.list),
    markFlag: mutation(build, flagRoutes.mark),
  }),
);
