import {z} from 'zod';
import {MAX_AMOUNT} from '../money';
import {audience, promotionKind} from './enums';
import {
  amount,
  byId,
  clockTime,
  done,
  localId,
  MAX_PARTY_SIZE,
  name,
  night,
  wholeNumber,
} from './fields';
import {route} from './route';

const coverFields = z.object({
  daysOfWeek: z
    .array(wholeNumber(0, 6))
    .max(7, 'tooLong')
    .describe("The night's weekday. 0 is Sunday."),
  specificDate: night
    .nullable()
    .describe('One night. While it is set, daysOfWeek is kept empty.'),
  fromTime: clockTime,
  toTime: clockTime.describe('Not included. Equal times mean all night.'),
  priceMenCents: amount,
  priceWomenCents: amount,
  appliesTo: audience,
});

const coverSchedule = coverFields.extend({id: z.string(), venueId: z.string()});
export type CoverSchedule = z.infer<typeof coverSchedule>;

export const newCover = coverFields
  .extend({
    daysOfWeek: coverFields.shape.daysOfWeek.default([]),
    specificDate: coverFields.shape.specificDate.default(null),
    appliesTo: audience.default('both'),
  })
  .refine(cover => cover.specificDate || cover.daysOfWeek.length > 0, {
    path: ['daysOfWeek'],
    error: 'pickNights',
  });
export type NewCover = z.infer<typeof newCover>;

const promotionFields = z.object({
  name,
  kind: promotionKind,
  value: wholeNumber(1, MAX_AMOUNT).describe(
    'A percentage, an amount in minor units, or a number of heads.',
  ),
  validFrom: night.describe('The first night.'),
  validTo: night.describe('The last night.'),
  maxUses: wholeNumber(1, 1_000_000).nullable(),
});

const promotionChanges = promotionFields
  .extend({retired: z.boolean()})
  .partial();
export type PromotionChanges = z.infer<typeof promotionChanges>;

const promotion = promotionFields.extend({
  id: z.string(),
  venueId: z.string(),
  uses: z.int(),
  retired: z.boolean(),
});
export type Promotion = z.infer<typeof promotion>;

const MAX_VALUE = {percent: 100, fixed: MAX_AMOUNT, free_heads: MAX_PARTY_SIZE};

export const newPromotion = promotionFields
  .extend({
    maxUses: promotionFields.shape.maxUses.default(null),
    localId: localId.optional(),
  })
  .refine(({kind, value}) => value <= MAX_VALUE[kind], {
    path: ['value'],
    error: 'tooLarge',
  })
  .refine(({validFrom, validTo}) => validFrom <= validTo, {
    path: ['validTo'],
    error: 'beforeFirstNight',
  });
export type NewPromotion = z.infer<typeof newPromotion>;

export const pricingRoutes = {
  covers: route({
    method: 'GET',
    path: '/cover-schedules',
    summary: 'List the cover schedules',
    access: 'setup.manage',
    response: z.array(coverSchedule),
  }),
  addCover: route({
    method: 'POST',
    path: '/cover-schedules',
    summary: 'Add a weekly or dated cover, unless it overlaps another',
    access: 'setup.manage',
    body: newCover,
    response: coverSchedule,
  }),
  editCover: route({
    method: 'PATCH',
    path: '/cover-schedules/:id',
    summary: 'Change a cover schedule',
    access: 'setup.manage',
    params: byId,
    body: coverFields.partial(),
    response: coverSchedule,
  }),
  removeCover: route({
    method: 'DELETE',
    path: '/cover-schedules/:id',
    summary: 'Remove a cover schedule',
    access: 'setup.manage',
    params: byId,
    response: done,
  }),
  promotions: route({
    method: 'GET',
    path: '/promotions',
    summary: 'List the promotions with their uses',
    access: 'setup.manage',
    response: z.array(promotion),
  }),
  addPromotion: route({
    method: 'POST',
    path: '/promotions',
    summary: 'Add a promotion',
    access: 'setup.manage',
    body: newPromotion,
    response: promotion,
  }),
  editPromotion: route({
    method: 'PATCH',
    path: '/promotions/:id',
    summary: 'Change, retire or restore a promotion',
    access: 'setup.manage',
    params: byId,
    body: promotionChanges,
    response: promotion,
  }),
};
