import {activityRoutes} from '@ropeline/core/contract/activity';
import {addEndpoints, pagedQuery} from './api';

export const {useActivityInfiniteQuery} = addEndpoints(build => ({
  activity: pagedQuery(build, activityRoutes.list),
}));
