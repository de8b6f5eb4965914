import { LnurlError } from './lnurl-error.ts';
import { sanitizeText } from './sanitize-text.ts';

const TIMEOUT_MS = 15_000;

export type ServiceResponse = Record<string, unknown>;

function appendQuery(url: string, query: Record<string, string>): string {
  const baseUrl = url.replace(/#.*/, '');
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const separator = baseUrl.includes('?') ? '&' : '?';
  return pairs.length > 0 ? baseUrl + separator + pairs.join('&') : baseUrl;
}

/** Bypasses the API client, so that the session token never reaches an external service. */
async function fetchText(url: string): Promise<string> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { credentials: 'omit', signal: abortController.signal });
    return await response.text();
  } catch (cause) {
    const code = abortController.signal.aborted ? 'lnurl_timeout' : 'lnurl_unreachable';
    throw new LnurlError(code, `no response within timeoutMs=${TIMEOUT_MS}`, { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

function parseJsonObject(text: string): ServiceResponse {
  try {
    // The spread turns `null` and other JSON values into an object that lacks the required fields.
    return { ...(JSON.parse(text) as object) };
  } catch (cause) {
    throw new LnurlError('lnurl_invalid_response', 'the response body is not JSON', { cause });
  }
}

/** Sends one GET request. As LUD-01 requires, only the body has a meaning, and the HTTP status has none. */
export async function fetchServiceResponse(url: string, query: Record<string, string> = {}): Promise<ServiceResponse> {
  const response = parseJsonObject(await fetchText(appendQuery(url, query)));
  if (response.status === 'ERROR') {
    const reason = sanitizeText(response.reason);
    throw new LnurlError('lnurl_service_error', `status=ERROR with reason=${reason}`, { reason });
  }
  return response;
}
