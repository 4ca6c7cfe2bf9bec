import {z} from 'zod';
import {password} from './accounts';
import {done, id, text} from './fields';
import {route} from './route';

const paymentOptions = z.object({
  gatewayAvailable: z.boolean().describe('The server has a gateway.'),
  gateway: z
    .object({
      accountId: z.string(),
      name: z.string(),
      readers: z.array(z.object({id: z.string(), label: z.string()})),
    })
    .nullable()
    .describe("The venue's connected account."),
  ownTerminal: z.boolean(),
  sms: z.boolean(),
});
export type PaymentOptions = z.infer<typeof paymentOptions>;

export const withPassword = z.object({password});

// Both travel in HTTP headers.
const credential = text(500)
  .min(1, 'required')
  .regex(/^[ -~]*$/, 'characters');

export const paymentRoutes = {
  options: route({
    method: 'GET',
    path: '/payments',
    summary: 'Read which ways to take cards and to send tickets are on',
    access: 'door.charge',
    response: paymentOptions,
  }),
  connectGateway: route({
    method: 'PUT',
    path: '/payments/gateway',
    summary: "Connect the venue's gateway account, or replace its key",
    access: 'setup.manage',
    body: withPassword.extend({accountId: credential, key: credential}),
    response: paymentOptions,
  }),
  disconnectGateway: route({
    method: 'POST',
    path: '/payments/gateway/disconnect',
    summary: 'Stop new gateway charges. Earlier ones still settle and refund',
    access: 'setup.manage',
    body: withPassword,
    response: paymentOptions,
  }),
  refreshReaders: route({
    method: 'POST',
    path: '/payments/gateway/refresh',
    summary: 'Ask the gateway for its card readers again',
    access: 'door.charge',
    response: paymentOptions,
  }),
  setOwnTerminal: route({
    method: 'PUT',
    path: '/payments/terminal',
    summary: "Turn the venue's own card terminal on or off",
    access: 'setup.manage',
    body: withPassword.extend({enabled: z.boolean()}),
    response: paymentOptions,
  }),
  webhook: route({
    method: 'POST',
    path: '/payments/webhook',
    summary: 'Prompt the server to ask the gateway about a charge or a refund',
    access: 'public',
    body: z.object({id}),
    response: done,
  }),
};
