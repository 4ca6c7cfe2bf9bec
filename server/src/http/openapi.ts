import swagger from '@fastify/swagger';
import type {Access} from '@ropeline/core/contract/route';
import {can, ROLES} from '@ropeline/core/permissions';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

export const describeAccess = (access: Access): FastifySchema => {
  if (access === 'public') return {};
  if (access === 'user') return {security: [{token: []}]};
  const security = [{token: [], venue: []}];
  if (access === 'pastOrPresentMember') return {security};
  return {
    security,
    description: `Roles: ${ROLES.filter(role => can(role, access)).join(', ')}.`,
  };
};

export const describeApi = async (app: FastifyInstance) => {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Ropeline API', version: '1'},
      components: {
        securitySchemes: {
          token: {type: 'http', scheme: 'bearer'},
          venue: {type: 'apiKey', in: 'header', name: 'X-Venue-Id'},
        },
      },
    },
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
};
