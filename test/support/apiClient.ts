/**
 * Calls the API over HTTP. `call` gives `{status, body}`. The verbs give the
 * body, and throw unless the call succeeded.
 */
export const apiClient = (origin, {token, venueId} = {}) => {
  const headers = {
    ...(token && {authorization: `Bearer ${token}`}),
    ...(venueId && {'x-venue-id': venueId}),
  };

  const call = async (method, path, body?) => {
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...headers,
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };

  const succeed = method => async (path, body?) => {
    const answer = await call(method, path, body);
    if (answer.status !== 200)
      throw new Error(
        `${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`,
      );
    return answer.body;
  };

  return {
    token,
    headers,
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
};
