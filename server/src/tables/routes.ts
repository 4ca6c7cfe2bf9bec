import {tableRoutes} from '@ropeline/core/contract/tables';
import {found} from '../http/errors';
import type {Feature} from '../services';
import {addTables, editTable, listTables, removeTable} from './tables';

export const tables: Feature = ({serve, services}) => {
  serve(tableRoutes.list, ({actor}) => listTables(services.db, actor.venue.id));
  serve(tableRoutes.add, async ({actor, body}) => {
    const [table] = await addTables(services, actor.venue.id, body);
    return found(table);
  });
  serve(tableRoutes.addRun, ({actor, body}) =>
    addTables(services, actor.venue.id, body),
  );
  serve(tableRoutes.edit, ({actor, params, body}) =>
    editTable(services, actor.venue.id, params.id, body),
  );
  serve(tableRoutes.remove, ({actor, params}) =>
    removeTable(services, actor, params.id),
  );
};
