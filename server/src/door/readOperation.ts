import {hash} from 'node:crypto';
import {amount, id, instant} from '@ropeline/core/contract/fields';
import type {FlagDetail} from '@ropeline/core/contract/flags';
import {
  operation as operationSchema,
  type Operation,
} from '@ropeline/core/contract/operations';
import {toMillis} from '@ropeline/core/nights';
import {attempt} from 'es-toolkit';
import {z} from 'zod';

const MAX_KEPT_CHARACTERS = 4000;

/** `operation` is null when what was sent is malformed. */
export type Upload = {
  localId: string;
  at: string;
  question: boolean;
  operation: Operation | null;
  sent: unknown;
};

const legible = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);
const legibleParts = z
  .object({
    localId: legible(id),
    at: legible(instant),
    question: legible(z.boolean()),
    kind: legible(z.string().regex(/^\w{1,40}$/)),
    amountCents: legible(amount),
  })
  .catch({});

// Stringifying throws on absurdly deep nesting.
const asText = (sent: unknown) => attempt(() => JSON.stringify(sent))[1] ?? '';

/** The same for the same content, so that a resend is not kept twice. */
const idFromContent = (sent: unknown) =>
  hash('md5', asText(sent)).replace(
    /^(.{8})(.{4})(.{4})(.{4})/,
    '$1-$2-$3-$4-',
  );

export const readOperation = (sent: unknown, now: Date): Upload => {
  const {data: operation} = operationSchema.safeParse(sent);
  const parts = operation ?? legibleParts.parse(sent);
  const at = new Date(
    Math.min(toMillis(parts.at ?? now), now.getTime()),
  ).toISOString();
  return {
    localId: parts.localId ?? idFromContent(sent),
    at,
    question: parts.question ?? false,
    operation: operation ? {...operation, at} : null,
    sent,
  };
};

/** What the manager is shown of a refused operation. */
export const describeRefused = ({sent}: Upload): FlagDetail => {
  const {kind, amountCents} = legibleParts.parse(sent);
  return {
    operationKind: kind,
    amountCents,
    operation: asText(sent).slice(0, MAX_KEPT_CHARACTERS).toWellFormed(),
  };
};
