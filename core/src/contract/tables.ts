import {z} from 'zod';
import {runOfLabels} from '../tables';
import {byId, partySize, text} from './fields';
import {route} from './route';

export const table = z.object({
  id: z.string(),
  venueId: z.string(),
  label: z.string(),
  capacity: z.int(),
  section: z.string(),
  retired: z.boolean(),
});
export type Table = z.infer<typeof table>;

const label = text(20);
const section = text(40);

const tableFields = z.object({
  label: label.min(1, 'required'),
  capacity: partySize,
  section,
});

const newTable = tableFields.extend({section: section.default('')});
export type NewTable = z.infer<typeof newTable>;

const newRun = newTable
  .extend({
    lastLabel: label
      .default('')
      .describe('Left out, the run is the one table that `label` names.'),
  })
  .refine(
    run => !run.lastLabel || runOfLabels(run.label, run.lastLabel).length > 0,
    {path: ['lastLabel'], error: 'tableRun'},
  );

const tableChanges = tableFields
  .extend({retired: z.literal(false).describe('Brings a retired table back.')})
  .partial();
export type TableChanges = z.infer<typeof tableChanges>;

export const tableRoutes = {
  list: route({
    method: 'GET',
    path: '/tables',
    summary: 'List the tables by section, retired ones included',
    access: 'reservations.all',
    response: z.array(table),
  }),
  add: route({
    method: 'POST',
    path: '/tables',
    summary: 'Add a table',
    access: 'setup.manage',
    body: newTable,
    response: table,
  }),
  addRun: route({
    method: 'POST',
    path: '/tables/run',
    summary: 'Add a run of tables, such as T1 to T24',
    access: 'setup.manage',
    body: newRun,
    response: z.array(table),
  }),
  edit: route({
    method: 'PATCH',
    path: '/tables/:id',
    summary: 'Edit a table',
    access: 'setup.manage',
    params: byId,
    body: tableChanges,
    response: table,
  }),
  remove: route({
    method: 'DELETE',
    path: '/tables/:id',
    summary: 'Delete a table, or retire it if it was ever reserved',
    access: 'setup.manage',
    params: byId,
    response: table.pick({retired: true}),
  }),
};
