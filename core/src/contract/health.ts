import {z} from 'zod';
import {done} from './fields';
import {route} from './route';

export const healthRoute = route({
  method: 'GET',
  path: '/health',
  summary: 'Check the server and its database',
  access: 'public',
  response: done.extend({service: z.literal('ropeline')}),
});
