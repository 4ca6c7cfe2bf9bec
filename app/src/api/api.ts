import {
  createApi,
  type BaseQueryFn,
  type EndpointBuilder,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@ropeline/core/contract/route';
import type {AxiosRequestConfig} from 'axios';
import type {Connection} from '../store/connectionSlice';
import {ApiFailure, offlineFailure} from './failure';
import {http, requestFor} from './http';
import {keptLive, type QueryHook} from './keptLive';

type Send = BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure>;

const send: Send = async (request, {type, signal, getState}) => {
  const {connection} = getState() as {connection: Connection};
  if (type === 'mutation' && !connection.online)
    return {error: offlineFailure()};
  try {
    return {data: (await http.request<unknown>({...request, signal})).data};
  } catch (error) {
    if (error instanceof ApiFailure) return {error};
    throw error;
  }
};

// One tag for everything: any change made here refreshes whichever queries are open.
const EVERYTHING = ['Everything'] as const;

export const api = createApi({
  baseQuery: send,
  tagTypes: EVERYTHING,
  // Only a screen in view keeps an answer current, so a new one asks afresh.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const refreshQueries = () => api.util.invalidateTags([...EVERYTHING]);

type Builder = EndpointBuilder<Send, (typeof EVERYTHING)[number], 'api'>;
type Argument<R extends Route> = keyof RouteInput<R> extends never
  ? void
  : RouteInput<R>;

/** Each area adds its endpoints from a file beside this one, and gets their hooks. */
export const addEndpoints = <Definitions extends EndpointDefinitions>(
  endpoints: (build: Builder) => Definitions,
) => {
  const hooks = api.injectEndpoints({endpoints});
  const liveQueries = Object.entries<unknown>(hooks)
    .filter(([name]) => name.endsWith('Query'))
    .map(([name, hook]) => [name, keptLive(hook as QueryHook)]);
  return {...hooks, ...Object.fromEntries(liveQueries)} as typeof hooks;
};

export const query = <R extends Route>(build: Builder, route: R) =>
  build.query<RouteOutput<R>, Argument<R>>({
    query: input => requestFor(route, input),
    providesTags: EVERYTHING,
  });

export const mutation = <R extends Route>(build: Builder, route: R) =>
  build.mutation<RouteOutput<R>, Argument<R>>({
    query: input => requestFor(route, input),
    // A conflict means that what is on screen is out of date too.
    invalidatesTags: (_result, error) =>
      !error || error.status === 409 ? EVERYTHING : [],
  });

/** For a route that answers with `page()` and takes `after` in its query. */
export const pagedQuery = <R extends Route>(build: Builder, route: R) =>
  build.infiniteQuery<
    RouteOutput<R> & {next: string | null},
    Argument<R>,
    string | null
  >({
    query: ({queryArg, pageParam}) => {
      const request = requestFor(route, queryArg);
      return {...request, params: {...request.params, after: pageParam}};
    },
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => page.next,
    },
    providesTags: EVERYTHING,
  });
