import { REQUEST_TIMEOUT_MS, type HttpTransport } from '@cube-timer/core/sync';
import axios from 'axios';

export function transportTo(serverUrl: string): HttpTransport {
  return async ({ method, path, token, body }) => {
    const { status, data } = await axios
      .request<unknown>({
        baseURL: serverUrl,
        url: path,
        method,
        data: body,
        headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      })
      .catch((error: Error) => {
        // An axios error holds the whole request, with its password or token, and may be logged.
        throw new Error(error.message);
      });
    return { status, body: data };
  };
}
