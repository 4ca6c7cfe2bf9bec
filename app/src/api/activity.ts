import {activityRoutes} from '@ropeline/core/contract/activity';
import {api, pagedQuery} from './api';

export const {useActivityInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({activity: pagedQuery(build, activityRoutes.list)}),
});
