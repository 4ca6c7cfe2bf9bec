import {z} from 'zod';
import {after, byId, done, night, page} from './fields';
import {refusal} from './operations';
import {route} from './route';

export const flagKind = z.enum([
  'duplicate_scan',
  'invalid_ticket',
  'over_party_size',
  'party_not_expected',
  'price_mismatch',
  'promotion_misused',
  'oversold',
  'sale_withdrawn',
  'late_sync',
  'refused',
]);
export type FlagKind = z.infer<typeof flagKind>;

const flagDetail = z
  .object({
    reason: refusal,
    firstAt: z.string(),
    firstMemberId: z.string(),
    partySize: z.int(),
    claimed: z.int(),
    amountCents: z.int(),
    expectedCents: z.int(),
    operationKind: z.string(),
    operation: z
      .string()
      .describe('A refused operation as it was sent, in JSON.'),
  })
  .partial();
export type FlagDetail = z.infer<typeof flagDetail>;

const flag = z.object({
  id: z.string(),
  localId: z.string(),
  kind: flagKind,
  night: z.string(),
  at: z.string(),
  memberName: z.string(),
  subject: z
    .string()
    .nullable()
    .describe('The guest, promotion or ticket type.'),
  detail: flagDetail,
  firstMemberName: z.string().nullable(),
  handledAt: z.string().nullable(),
  handledByName: z.string().nullable(),
});
export type Flag = z.infer<typeof flag>;

export const flagRoutes = {
  list: route({
    method: 'GET',
    path: '/flags',
    summary: 'List what the doors did that needs a look, newest first',
    access: 'reports.read',
    query: z.object({
      status: z.enum(['open', 'handled']).default('open'),
      from: night.optional(),
      to: night.optional(),
      after,
    }),
    response: page(flag),
  }),
  mark: route({
    method: 'PATCH',
    path: '/flags/:id',
    summary: 'Mark a flag as handled, or open it again',
    access: 'night.close',
    params: byId,
    body: z.object({handled: z.boolean()}),
    response: done,
  }),
};
