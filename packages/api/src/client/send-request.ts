import type { Language } from '@wallet/domain';
import type { ErrorBody } from '../errors/error-catalog.ts';
import { ApiResponseError, NetworkError } from './errors.ts';

/** Every response has the server's time in this header, as an ISO 8601 timestamp. */
export const SERVER_TIME_HEADER = 'server-time';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ClientOptions {
  baseUrl: string;
  token?: string;
  language?: Language;
  onResponse?: (response: Response) => void;
}

type QueryParameters = Record<string, string | number | string[] | undefined>;

interface RequestOptions {
  body?: object;
  query?: QueryParameters;
  timeoutMs?: number;
}

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Sends one request, with no retry. Rejects with `ApiResponseError` or `NetworkError`. */
export type SendRequest = <Result>(method: HttpMethod, path: string, options?: RequestOptions) => Promise<Result>;

function buildQueryString(query: QueryParameters): string {
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value): [string, string] => [name, String(value)]),
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
}

export function createRequestSender({ baseUrl, token, language, onResponse }: ClientOptions): SendRequest {
  return async <Result>(method: HttpMethod, path: string, options: RequestOptions = {}): Promise<Result> => {
    const { body, query = {}, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    // React Native has no AbortSignal.timeout.
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), timeoutMs);

    let response: Response;
    let responseBody: unknown;
    try {
      response = await fetch(baseUrl + path + buildQueryString(query), {
        method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...(language && { 'accept-language': language }),
        },
        body: body && JSON.stringify(body),
        signal: abortController.signal,
      });
      responseBody = await response.json();
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no JSON response`, { cause });
    } finally {
      clearTimeout(timeoutId);
    }

    // A response without the header comes from a proxy, which cannot know whether the API executed the request.
    if (!response.headers.has(SERVER_TIME_HEADER)) {
      throw new NetworkError(`${method} ${path} received status=${response.status} from an intermediary`);
    }
    onResponse?.(response);
    if (!response.ok) {
      throw new ApiResponseError(response.status, responseBody as ErrorBody);
    }
    return responseBody as Result;
  };
}
