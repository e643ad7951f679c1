import type { HttpTransport } from '@cube-timer/core/sync';

export function fetchTransport(url: string): HttpTransport {
  return async ({ method, path, token, body }) => {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
      },
    });
    return { status: response.status, body: await response.json() };
  };
}
