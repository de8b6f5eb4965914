import { Agent, request } from 'undici';
import { z } from 'zod';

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
const MAX_CONSECUTIVE_TIMEOUTS = 5;
const SUSPENSION_MS = 30_000;

/** Returns a wrapper that fails at once while a service hangs, so that its requests do not occupy every job slot. */
function createCircuitBreaker(): <Result>(sendRequest: () => Promise<Result>) => Promise<Result> {
  let timeoutCount = 0;
  let suspendedUntilMs = 0;
  return async (sendRequest) => {
    if (performance.now() < suspendedUntilMs) {
      throw new Error(`requests are suspended after timeoutCount=${timeoutCount}`);
    }
    try {
      const result = await sendRequest();
      timeoutCount = 0;
      return result;
    } catch (error) {
      timeoutCount = (error as Error).name === 'TimeoutError' ? timeoutCount + 1 : 0;
      if (timeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) {
        suspendedUntilMs = performance.now() + SUSPENSION_MS;
      }
      throw error;
    }
  };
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
    // A JSON syntax error quotes the body, which can contain personal data, so it must not reach the log.
    const responseBody = await response.body.json().catch(() => undefined);
    const result = responseSchemas[response.statusCode]?.safeParse(responseBody);
    if (!result?.success) {
      throw new Error(`${method} ${path} received an unexpected response with status=${response.statusCode}`, {
        cause: result?.error,
      });
    }
    return result.data;
  }

  const runUnlessSuspended = createCircuitBreaker();
  return {
    sendRequest: (jsonRequest) => runUnlessSuspended(() => sendRequest(jsonRequest)),
    close: () => dispatcher.close(),
  };
}
