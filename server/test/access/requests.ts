import {isPlainObject} from 'es-toolkit';
import {set} from 'es-toolkit/compat';

/** Sends one of the table's requests as a client. */
export const perform = (
  client,
  route,
  {params = {}, query = {}, body} = {},
) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.call(method, `${path}?${new URLSearchParams(query)}`, body);
};

/** Each value inside another, as `[path, value]`. */
export const placesIn = (value, path = []) =>
  Array.isArray(value) || isPlainObject(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [[...path, key], inner],
        ...placesIn(inner, [...path, key]),
      ])
    : [];

export const replaced = (request, path, value) =>
  set(structuredClone(request), path, value);

/** The API's own description of each route, by `METHOD /path`. */
export const describedRoutes = async server => {
  const {paths} = await server.nobody.get('/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, description]) => [
        `${method.toUpperCase()} ${path}`,
        description,
      ]),
    ),
  );
};
