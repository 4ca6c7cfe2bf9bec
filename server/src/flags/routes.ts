import {flagRoutes} from '@ropeline/core/contract/flags';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {listFlags, markFlag} from './flags';

export const flags: Feature = ({serve, services}) => {
  serve(flagRoutes.list, ({actor, query}) =>
    listFlags(services.db, actor.venue.id, query),
  );
  serve(flagRoutes.mark, ({actor, params, body}) =>
    ok(markFlag(services, actor, params.id, body.handled)),
  );
};
