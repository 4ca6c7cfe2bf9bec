import {z} from 'zod';
import {amount, done, id, localId, night, note} from './fields';
import {route} from './route';

const text = z.string();
const number = z.int();

export const cashFigures = z.object({
  floatCents: number,
  salesCents: number.describe('All cash taken, also for Sales refunded since.'),
  refundsCents: number.describe(
    "Paid out of this drawer, for any night's Sales.",
  ),
  dropsCents: number,
});
export type CashFigures = z.infer<typeof cashFigures>;

const cashDrop = z.object({
  id: text,
  amountCents: number,
  at: text,
  recordedByName: text,
});
export type CashDrop = z.infer<typeof cashDrop>;

const lateCash = z.object({
  kind: z.enum(['sale', 'refund', 'withdrawal']),
  saleId: text,
  amountCents: number.describe('Negative when the drawer should hold less.'),
  at: text,
});
export type LateCash = z.infer<typeof lateCash>;

const signOff = z.object({
  countedCents: number,
  differenceCents: number.describe('Negative when the drawer is short.'),
  note: text,
  signedAt: text,
  signedByName: text,
  late: z
    .array(lateCash)
    .describe('What came after, and is not in the figures.'),
});
export type SignOff = z.infer<typeof signOff>;

const drawer = cashFigures.extend({
  night: text,
  memberId: text,
  memberName: text,
  lastSyncedAt: text.nullable(),
  salesCount: number,
  expectedCents: number,
  drops: z.array(cashDrop),
  signOff: signOff.nullable(),
});
export type Drawer = z.infer<typeof drawer>;

const drawerKey = z.object({night, memberId: id});
export type DrawerKey = z.infer<typeof drawerKey>;

const newDrop = z.object({
  localId,
  amountCents: amount.min(1, 'tooSmall'),
});
export type NewDrop = z.infer<typeof newDrop>;

const newSignOff = z.object({
  countedCents: amount,
  note: note.default(''),
  shown: cashFigures.describe(
    'What the manager saw. Refused if it has changed.',
  ),
});
export type NewSignOff = z.infer<typeof newSignOff>;

export const closeOutRoutes = {
  list: route({
    method: 'GET',
    path: '/close-outs/:night',
    summary: "List each cashier's drawer for a night",
    access: 'night.close',
    params: z.object({night}),
    response: z.array(drawer),
  }),
  setFloat: route({
    method: 'PUT',
    path: '/close-outs/:night/:memberId/float',
    summary: 'Set the cash that a drawer starts with',
    access: 'night.close',
    params: drawerKey,
    body: z.object({amountCents: amount}),
    response: done,
  }),
  addDrop: route({
    method: 'POST',
    path: '/close-outs/:night/:memberId/drops',
    summary: 'Record cash moved from a drawer to the safe',
    access: 'night.close',
    params: drawerKey,
    body: newDrop,
    response: done,
  }),
  removeDrop: route({
    method: 'DELETE',
    path: '/close-outs/:night/:memberId/drops/:id',
    summary: 'Remove a drop that was recorded by mistake',
    access: 'night.close',
    params: drawerKey.extend({id}),
    response: done,
  }),
  signOff: route({
    method: 'POST',
    path: '/close-outs/:night/:memberId/sign-off',
    summary: "Record a drawer's count, and fix its figures for good",
    access: 'night.close',
    params: drawerKey,
    body: newSignOff,
    response: done,
  }),
};
