import {doorRoutes} from '@ropeline/core/contract/door';
import type {Feature} from '../services';
import {downloadCodes, downloadRows} from './download';
import {sync} from './sync';

export const door: Feature = ({serve, services}) => {
  serve(doorRoutes.sync, ({actor, body}) => sync(services, actor, body));
  serve(doorRoutes.codes, ({actor, params, query}) =>
    downloadCodes(services.db, actor, params.id, query.after),
  );
  serve(doorRoutes.rows, ({actor, query}) =>
    downloadRows(services.db, actor, query.set, query.after),
  );
};
