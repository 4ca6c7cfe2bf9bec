import {z} from 'zod';
import {MAX_AMOUNT} from '../money';

// Each message is a key under `validation` in the app's locales.

export const id = z.uuid('required').toLowerCase();
export const byId = z.object({id});

const inOurCentury = (text: string) => text >= '2000' && text < '2100';

/** `YYYY-MM-DD`. */
export const night = z.iso.date('date').refine(inOurCentury, 'date');
/** `HH:mm` on the venue's wall clock. */
export const clockTime = z.iso.time({precision: -1, error: 'time'});
/** ISO 8601 with a zone. It is read as, and always answered in, UTC. */
export const instant = z.iso
  .datetime({offset: true, error: 'date', abort: true})
  .overwrite(text => new Date(text).toISOString())
  .refine(inOurCentury, 'date');

export const amount = z
  .int('amount')
  .min(0, 'amount')
  .max(MAX_AMOUNT, 'tooLarge');
export const wholeNumber = (min: number, max: number) =>
  z.int('wholeNumber').min(min, 'tooSmall').max(max, 'tooLarge');

export const MAX_PARTY_SIZE = 500;
export const partySize = wholeNumber(1, MAX_PARTY_SIZE);

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (value: string) =>
  !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

export const text = (max: number) =>
  z
    .string('required')
    .trim()
    .max(max, 'tooLong')
    .refine(isStorable, 'characters');
export const name = text(120).min(1, 'required');
export const note = text(1000);
export const email = text(254).toLowerCase().pipe(z.email('email'));
/** As typed. The server reads it with the venue's country. */
export const typedPhone = text(40);

export const localId = id.describe(
  'Becomes the id, so that sending it again adds no second one.',
);

export const onNight = z.object({
  night: night.optional().describe('Left out, tonight.'),
});

export const search = text(254).optional();

export const PAGE_SIZE = 50;
export const after = text(4000).optional();
export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    next: z.string().nullable().describe('Pass as `after` for the next page.'),
  });

export const done = z.object({ok: z.literal(true)});

export const apiError = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiError = z.infer<typeof apiError>;
