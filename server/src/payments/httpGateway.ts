import {amount, text} from '@ropeline/core/contract/fields';
import {z} from 'zod';
import type {Credentials, Money, Payments} from './payments';

const TIMEOUT_MS = 8000;
const UNKNOWN = [404];
const UNAUTHORISED = [401, 403];
const REFUSED = [...UNAUTHORISED, 422];

const account = z.object({
  name: text(200),
  readers: z.array(z.object({id: text(200), label: text(200)})),
});
const refund = z.object({
  id: z.string(),
  status: z.enum(['pending', 'paid', 'failed']),
  amountCents: amount,
  currency: z.string().length(3).toUpperCase(),
});
const charge = refund.extend({payUrl: z.url({protocol: /^https?$/}).nullish()});

/**
 * Speaks the contract in docs/payments.md. Anything but a clear answer throws,
 * because money may or may not have moved.
 */
export const httpGateway = (
  gatewayUrl: string,
  webhookUrl: string,
): Payments => {
  /** Null when the gateway answers with one of `nullStatuses`. */
  const call = async <Answer>(
    {accountId, key}: Credentials,
    [method, path, body]: [string, string, object?],
    schema: z.ZodType<Answer>,
    nullStatuses: number[],
  ) => {
    const response = await fetch(gatewayUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        authorization: `Bearer ${key}`,
        'x-account-id': accountId,
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const failure = new Error(
      `The gateway gave no usable answer (${response.status})`,
    );
    // Refusals must be JSON too, or a proxy's 404 page would pass for one.
    const answer = await response.json().catch(() => Promise.reject(failure));
    if (nullStatuses.includes(response.status)) return null;
    if (!response.ok) throw failure;
    return schema.parse(answer);
  };

  const about = <Answer extends {id: string}>(
    id: string,
    schema: z.ZodType<Answer>,
  ) => schema.refine(answer => answer.id === id, 'Answered about another id');

  const refused = ({id, amountCents, currency}: Money & {id: string}) =>
    ({id, amountCents, currency, status: 'failed'}) as const;

  return {
    account: as => call(as, ['GET', '/account'], account, UNAUTHORISED),
    putCharge: async (as, {id, ...fields}) =>
      (await call(
        as,
        ['PUT', `/charges/${id}`, {...fields, webhookUrl}],
        about(id, charge),
        REFUSED,
      )) ?? refused({id, ...fields}),
    getCharge: (as, id) =>
      call(as, ['GET', `/charges/${id}`], about(id, charge), UNKNOWN),
    cancelCharge: (as, id) =>
      call(as, ['POST', `/charges/${id}/cancel`], about(id, charge), UNKNOWN),
    putRefund: async (as, {id, ...fields}) =>
      (await call(
        as,
        ['PUT', `/refunds/${id}`, {...fields, webhookUrl}],
        about(id, refund),
        REFUSED,
      )) ?? refused({id, ...fields}),
    getRefund: (as, id) =>
      call(as, ['GET', `/refunds/${id}`], about(id, refund), UNKNOWN),
  };
};
