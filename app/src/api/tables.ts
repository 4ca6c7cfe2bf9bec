import {tableRoutes} from '@ropeline/core/contract/tables';
import {addEndpoints, mutation, query} from './api';

export const {
  useTablesQuery,
  useAddTablesMutation,
  useEditTableMutation,
  useRemoveTableMutation,
} = addEndpoints(build => ({
  tables: query(build, tableRoutes.list),
  addTables: mutation(build, tableRoutes.addRun),
  editTable: mutation(build, tableRoutes.edit),
  removeTable: mutation(build, tableRoutes.remove),
}));
