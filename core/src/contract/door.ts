import {isEqual} from 'es-toolkit';
import {z} from 'zod';
import {ROLES} from '../permissions';
import {doorSets, largeSets} from './doorRows';
import {byId, id, night} from './fields';
import {operation, refusal} from './operations';
import {route} from './route';
import {venue} from './venues';

export const MAX_BATCH = 200;

const cursor = z.object({
  seq: z.int().min(0),
  database: z
    .int()
    .describe('Changes when the database is restored from a backup.'),
  role: z.enum(ROLES),
  from: night,
  to: night,
  eventIds: z.array(id),
});
export type Cursor = z.infer<typeof cursor>;

/** Whether two cursors are of the same copy, however far apart. */
export const coversSame = (a: Cursor, b: Cursor) =>
  isEqual({...a, seq: 0}, {...b, seq: 0});

const changes = doorSets
  .partial()
  .extend({venue, removedEntryIds: z.array(z.string()).optional()});
export type Changes = z.infer<typeof changes>;

const scannedTicket = z.object({
  id: z.string(),
  name: z.string(),
  typeName: z.string(),
  eventName: z.string(),
  customerId: z.string().nullable(),
  firstScan: z.object({at: z.string(), memberId: z.string()}).nullable(),
});
export type ScannedTicket = z.infer<typeof scannedTicket>;

const result = z.object({
  localId: z.string(),
  status: z.enum(['applied', 'already_applied', 'refused']),
  reason: refusal.optional(),
  ticket: scannedTicket
    .optional()
    .describe('Answers a scan that was asked as a question.'),
});
export type OperationResult = z.infer<typeof result>;

const syncAnswer = z.object({
  results: z.array(result),
  changes: changes.nullable(),
  cursor: cursor
    .nullable()
    .describe('Null for a member who may no longer open the door.'),
  download: z
    .boolean()
    .describe(
      'The copy starts anew: `changes` has the small sets, and the large ones must be downloaded.',
    ),
  serverTime: z.string(),
});
export type SyncAnswer = z.infer<typeof syncAnswer>;

const nextPage = {next: z.string().nullable()};

export const doorRoutes = {
  sync: route({
    method: 'POST',
    path: '/sync',
    summary: "Upload the door's operations, and get what changed",
    access: 'pastOrPresentMember',
    body: z.object({
      cursor: cursor.nullable().default(null),
      // A malformed operation is refused on its own, and never blocks the rest.
      operations: z
        .array(z.union([z.unknown(), operation]))
        .max(MAX_BATCH)
        .default([]),
    }),
    response: syncAnswer,
  }),
  codes: route({
    method: 'GET',
    path: '/events/:id/codes',
    summary: "Download a page of an event's tickets, with hashed codes",
    access: 'door.scan',
    params: byId,
    query: z.object({after: id.optional()}),
    response: largeSets.pick({tickets: true}).extend(nextPage),
  }),
  rows: route({
    method: 'GET',
    path: '/door/rows',
    summary: 'Download a page of one of the other large sets',
    access: 'door.open',
    query: z.object({
      set: largeSets.keyof().exclude(['tickets']),
      after: id.optional(),
    }),
    response: largeSets.partial().extend(nextPage),
  }),
};
