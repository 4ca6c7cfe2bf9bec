import {apiError} from '@ropeline/core/contract/fields';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@ropeline/core/contract/route';
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {i18n} from '../locales/i18n';
import {apiAnswered, apiWentSilent} from '../store/connectionSlice';
import {sessionExpired, type Session} from '../store/sessionSlice';
import type {AppStore} from '../store/store';
import {ApiFailure, offlineFailure} from './failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    sentAt?: number;
  }
}

export const http = axios.create({timeout: 10_000, validateStatus: null});

export const sessionHeaders = ({
  token,
  venueId,
}: Pick<Session, 'token' | 'venueId'>): Record<string, string> => ({
  ...(token && {Authorization: `Bearer ${token}`}),
  ...(venueId && {'X-Venue-Id': venueId}),
});

// A captive portal or a proxy answers too, but with a page.
const isFromApi = ({data}: AxiosResponse<unknown>) =>
  typeof data === 'object' && data !== null;

export const refusalIn = ({status, data}: {status: number; data: unknown}) => {
  const error = apiError.safeParse(data).data ?? {
    code: 'unexpected',
    message: i18n.t('errors.unexpected'),
  };
  return new ApiFailure(
    status,
    error.code === 'forbidden'
      ? {...error, message: i18n.t('errors.forbidden')}
      : error,
  );
};

/** Signs requests with the store's session, and tells the store how they went. */
export const connectHttp = ({getState, dispatch}: AppStore) => {
  const silence = () => {
    dispatch(apiWentSilent());
    return offlineFailure();
  };

  http.interceptors.request.clear();
  http.interceptors.request.use(
    request => {
      const {session} = getState();
      request.baseURL ??= session.serverUrl ?? undefined;
      request.headers.set(sessionHeaders(session), false);
      request.sentAt = Date.now();
      return request;
    },
    null,
    {synchronous: true},
  );

  http.interceptors.response.clear();
  http.interceptors.response.use(
    response => {
      if (!isFromApi(response)) throw silence();
      const {status, headers, config} = response;
      const receivedAt = Date.now();
      dispatch(
        apiAnswered({
          serverTime: Number(headers['x-server-time']),
          sentAt: config.sentAt ?? receivedAt,
          receivedAt,
        }),
      );
      // A late 401 for an earlier sign-in must not end this one.
      const {Authorization} = sessionHeaders(getState().session);
      if (
        status === 401 &&
        Authorization &&
        Authorization === config.headers.Authorization
      ) {
        dispatch(sessionExpired());
      }
      if (status >= 400) throw refusalIn(response);
      return response;
    },
    error => {
      throw axios.isCancel(error) ? offlineFailure() : silence();
    },
  );
};

type RequestParts = {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
};

export const requestFor = <R extends Route>(
  {method, path}: R,
  input: RouteInput<R> | void,
): AxiosRequestConfig => {
  const {params, query, body} = (input ?? {}) as RequestParts;
  return {
    method,
    url: path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    ),
    params: query,
    data: body,
    // Without a body, axios would otherwise announce a form on a phone.
    headers: body === undefined ? {'Content-Type': false} : {},
  };
};

type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'> & {
  /** These win over the session's. */
  headers?: Record<string, string>;
};

/** Rejects with an `ApiFailure`. */
export const callApi = async <R extends Route>(
  route: R,
  input: RouteInput<R> | void,
  options?: CallOptions,
) => {
  const request = requestFor(route, input);
  const response = await http.request<RouteOutput<R>>({
    ...request,
    ...options,
    headers: {...request.headers, ...options?.headers},
  });
  return response.data;
};
