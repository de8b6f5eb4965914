import { Agent, request } from 'undici';
import { z } from 'zod';
import { createCircuitBreaker } from './circuit-breaker.ts';

export interface HttpsClientConfig {
  baseUrl: string;
  /** Sent as the bearer token. */
  apiKey: string;
  /** A PEM certificate that replaces Node's certificate authorities. */
  certificateAuthority?: string;
}

interface JsonRequest<Result> {
  method: 'GET' | 'POST' | 'PUT';
  /** Appears in error messages, so it must contain no personal data. */
  path: string;
  body?: object;
  /** The schema of the response body for each expected status. */
  responseSchemas: Record<number, z.ZodType<Result>>;
}

interface HttpsJsonClient {
  /** Sends one request, with no retry. Rejects after a timeout, a transport error, or an unexpected status or body. */
  sendRequest: <Result>(jsonRequest: JsonRequest<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** The response schema for a status 404 that means "no such record". */
export const notFoundSchema = z.unknown().transform(() => null);

const REQUEST_TIMEOUT_MS = 7000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Returns undefined for invalid JSON. A syntax error quotes the body, which can contain personal data. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createHttpsJsonClient({ baseUrl, apiKey, certificateAuthority }: HttpsClientConfig): HttpsJsonClient {
  const dispatcher = new Agent({ connect: { ca: certificateAuthority }, maxResponseSize: MAX_RESPONSE_BYTES });

  async function sendRequest<Result>({ method, path, body, responseSchemas }: JsonRequest<Result>): Promise<Result> {
    const response = await request(baseUrl.replace(/\/$/, '') + path, {
      dispatcher,
      method,
      headers: { authorization: `Bearer ${apiKey}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseBody = parseJson(await response.body.text());
    const result = responseSchemas[response.statusCode]?.safeParse(responseBody);
    if (!result?.success) {
      throw new Error(`${method} ${path} received an unexpected response with status=${response.statusCode}`, {
        cause: result?.error,
      });
    }
    return result.data;
  }

  const sendGuardedRequest = createCircuitBreaker();
  return {
    sendRequest: (jsonRequest) => sendGuardedRequest(() => sendRequest(jsonRequest)),
    close: () => dispatcher.close(),
  };
}
