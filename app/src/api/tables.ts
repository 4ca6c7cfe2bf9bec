import {tableRoutes} from '@ropeline/core/contract/tables';
import {api, mutation, query} from './api';

export const {
  useTablesQuery,
  useAddTablesMutation,
  useEditTableMutation,
  useRemoveTableMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    tables: query(build, tableRoutes.list),
    addTables: mutation(build, tableRoutes.addRun),
    editTable: mutation(build, tableRoutes.edit),
    removeTable: mutation(build, tableRoutes.remove),
  }),
});
