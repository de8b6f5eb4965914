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

  return { sendRequest, close: () => dispatcher.close() };
}
