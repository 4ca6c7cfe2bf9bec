import {flagRoutes} from '@ropeline/core/contract/flags';
import {api, mutation, pagedQuery} from './api';

export const {useFlagsInfiniteQuery, useMarkFlagMutation} = api.injectEndpoints(
  {
    endpoints: build => ({
      flags: pagedQuery(build, flagRoutes.list),
      markFlag: mutation(build, flagRoutes.mark),
    }),
  },
);
