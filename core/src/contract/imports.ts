import {z} from 'zod';
import {clockTime, id, night} from './fields';
import {route} from './route';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
/** Beyond every field's own limit, so a cell that is cut to it is still refused. */
export const MAX_CELL_LENGTH = 1100;
/** Few enough rows that saving them never holds up a door. */
export const IMPORT_BATCH = 500;

export const GUEST_FIELDS = [
  'name',
  'lastName',
  'phone',
  'partySize',
  'plusOnes',
  'comp',
  'note',
] as const;
export const TICKET_FIELDS = [
  'code',
  'name',
  'lastName',
  'email',
  'phone',
  'typeName',
  'status',
  'refunded',
] as const;

const importField = z.enum([...GUEST_FIELDS, ...TICKET_FIELDS]);
export type ImportField = z.infer<typeof importField>;

export type ImportKind = 'guests' | 'tickets';

const source = z.union(
  [
    z.object({text: z.string()}),
    z.object({base64: z.string().describe('A CSV, text or XLSX file.')}),
  ],
  'required',
);
export type ImportSource = z.infer<typeof source>;

const sheet = z.object({
  titles: z.array(z.string()).describe('One for each column. May be blank.'),
  columns: z
    .partialRecord(importField, z.int())
    .describe("A guess at each field's column, counted from 0."),
  rows: z.array(z.object({line: z.int(), cells: z.array(z.string())})),
});
export type ImportSheet = z.infer<typeof sheet>;
export type Columns = ImportSheet['columns'];

const typedRow = z.object({
  line: z.int().min(1),
  values: z.partialRecord(importField, z.string().max(MAX_CELL_LENGTH)),
});
export type TypedRow = z.infer<typeof typedRow>;
const rows = z.array(typedRow).max(IMPORT_BATCH);

const rowProblem = z.enum([
  'no_name',
  'heading',
  'name',
  'phone',
  'party_size',
  'comp',
  'note',
  'no_code',
  'code',
  'rounded_code',
  'own_code',
  'status',
]);
export type RowProblem = z.infer<typeof rowProblem>;

const checkedRow = z.object({
  line: z.int(),
  outcome: z
    .enum(['new', 'changed', 'known', 'repeated', 'bad'])
    .describe('Only new and changed rows are saved.'),
  problem: rowProblem.nullable(),
  banned: z.boolean().describe('Always false for a promoter.'),
  name: z.string(),
  phone: z.string().nullable(),
});
export type CheckedRow = z.infer<typeof checkedRow>;

const guestRow = checkedRow.extend({
  partySize: z.int(),
  comp: z.boolean(),
  note: z.string(),
});
export type GuestRow = z.infer<typeof guestRow>;

const ticketRow = checkedRow.extend({
  code: z.string(),
  email: z.string().nullable(),
  typeName: z.string(),
  refunded: z.boolean(),
});
export type TicketRow = z.infer<typeof ticketRow>;

const guestBatch = z.object({
  night,
  rows,
  promoterMemberId: id.nullish(),
  comp: z.boolean().optional().describe('Makes every party comp.'),
  compUntil: clockTime.nullish(),
});
export type GuestBatch = z.infer<typeof guestBatch>;

const ticketBatch = z.object({eventId: id, rows});
export type TicketBatch = z.infer<typeof ticketBatch>;

export const importRoutes = {
  readGuests: route({
    method: 'POST',
    path: '/imports/guests/sheet',
    summary: 'Split a guest list into rows, and guess its columns',
    access: 'guests.edit',
    body: source,
    response: sheet,
  }),
  previewGuests: route({
    method: 'POST',
    path: '/imports/guests/preview',
    summary: 'Say what importing a batch of guests would do',
    access: 'guests.edit',
    body: guestBatch,
    response: z.array(guestRow),
  }),
  saveGuests: route({
    method: 'POST',
    path: '/imports/guests',
    summary: 'Import a batch of guests',
    access: 'guests.edit',
    body: guestBatch,
    response: z.array(guestRow),
  }),
  readTickets: route({
    method: 'POST',
    path: '/imports/tickets/sheet',
    summary: "Split another platform's export into rows, and guess its columns",
    access: 'events.manage',
    body: source,
    response: sheet,
  }),
  previewTickets: route({
    method: 'POST',
    path: '/imports/tickets/preview',
    summary: 'Say what importing a batch of tickets would do',
    access: 'events.manage',
    body: ticketBatch,
    response: z.array(ticketRow),
  }),
  saveTickets: route({
    method: 'POST',
    path: '/imports/tickets',
    summary: 'Import a batch of tickets that were sold elsewhere',
    access: 'events.manage',
    body: ticketBatch,
    response: z.array(ticketRow),
  }),
};
