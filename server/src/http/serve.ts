import {apiError} from '@ropeline/core/contract/fields';
import type {
  ParsedInput,
  Route,
  RouteOutput,
} from '@ropeline/core/contract/route';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {authorize, type Actor, type Caller} from '../accounts/authorize';
import type {Services} from '../services';
import {describeAccess} from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

type Identity<R extends Route> = R['access'] extends 'public'
  ? unknown
  : R['access'] extends 'user'
    ? Omit<Caller, 'actor'>
    : Omit<Caller, 'actor'> & {actor: Actor};

type Call<R extends Route> = ParsedInput<R> &
  Identity<R> & {request: FastifyRequest; reply: FastifyReply};

/** Makes the one way to add an API route, so that none can skip the access check. */
export const createServe = (app: FastifyInstance, services: Services) => {
  app.decorateRequest('caller');

  return <R extends Route>(
    route: R,
    handle: (call: Call<R>) => Promise<RouteOutput<R>>,
    options: {bodyLimit?: number} = {},
  ) => {
    const {access, params, query, body, response} = route;
    app.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: {
        summary: route.summary,
        tags: route.path.split('/').slice(1, 2),
        ...describeAccess(access),
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        response: {...(response && {200: response}), '4xx': apiError},
      },
      // Before the body is read, so that a stranger cannot make us parse one.
      onRequest: async request => {
        if (access === 'public') return;
        const token = request.headers.authorization?.replace(/^Bearer /i, '');
        request.caller = await authorize(services, access, {
          token,
          venueId: request.headers['x-venue-id'],
        });
      },
      handler: (request, reply) =>
        handle({
          params: request.params,
          query: request.query,
          body: request.body,
          ...request.caller,
          request,
          reply,
        } as unknown as Call<R>),
    });
  };
};

export type Serve = ReturnType<typeof createServe>;

/** The answer of a route that has nothing to return. */
export const ok = async (work: Promise<unknown>) => {
  await work;
  return {ok: true} as const;
};
