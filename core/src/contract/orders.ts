import {z} from 'zod';
import {byId, done, email, id, name, typedPhone, wholeNumber} from './fields';
import {route} from './route';

const MAX_COMP_TICKETS = 50;

const optionalEmail = z.union([email, z.literal('')], 'email').nullish();

const newComps = z.object({
  localId: id.describe('Sent twice, it gives the same tickets.'),
  ticketTypeId: id,
  quantity: wholeNumber(1, MAX_COMP_TICKETS),
  name,
  email: optionalEmail,
  phone: typedPhone.nullish(),
});
export type NewComps = z.infer<typeof newComps>;

export const orderRoutes = {
  comp: route({
    method: 'POST',
    path: '/events/:id/comps',
    summary: 'Give tickets away, and mail them if there is an address',
    access: 'events.manage',
    params: byId,
    body: newComps,
    response: z.object({orderUrl: z.string(), ticketIds: z.array(z.string())}),
  }),
  resend: route({
    method: 'POST',
    path: '/tickets/:id/resend',
    summary: "Mail a ticket's order again",
    access: 'events.manage',
    params: byId,
    body: z.object({
      email: optionalEmail.describe("Corrects the buyer's address."),
    }),
    response: done,
  }),
  text: route({
    method: 'POST',
    path: '/tickets/:id/text',
    summary: "Text the link to a ticket's order",
    access: 'events.manage',
    params: byId,
    body: z.object({
      phone: typedPhone.nullish().describe("Left out, the buyer's number."),
    }),
    response: done,
  }),
};
