import {activityRoutes} from '@ropeline/core/contract/activity';
import type {Feature} from '../services';
import {listActivity} from './listActivity';

export const activity: Feature = ({serve, services}) => {
  serve(activityRoutes.list, ({actor, query}) =>
    listActivity(services.db, actor.venue.id, query),
  );
};
