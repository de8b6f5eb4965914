import { getErrorMessage, getErrorStatus, SERVER_TIME_HEADER } from '@wallet/api';
import { http, HttpResponse } from 'msw/http';
import { setupServer } from 'msw/node';

export const STUB_API_URL = 'http://127.0.0.1:59999';
/** 9:41 AM in El Salvador. */
export const SERVER_TIME = '2024-06-10T15:41:00Z';

const server = setupServer();
let serverTimeMs;
const withheldResponses = [];

beforeAll(() => server.listen({ onUnhandledFrame: 'error' }));
beforeEach(() => {
  server.resetHandlers();
  serverTimeMs = Date.parse(SERVER_TIME);
});
afterEach(() => withheldResponses.splice(0).forEach((sendResponse) => sendResponse(dropConnection())));
afterAll(() => server.close());

export function advanceServerTime(seconds) {
  serverTimeMs += seconds * 1000;
}

function buildHeaders() {
  return { [SERVER_TIME_HEADER]: new Date(serverTimeMs).toISOString() };
}

/**
 * Stubs one route, by its path in the API or by its full URL. `buildResponse` receives `{ body, query, params }` and returns a JSON body or a `Response`.
 * Returns a Jest mock that records the calls.
 */
export function stubRoute(method, path, buildResponse) {
  const handler = jest.fn(buildResponse);
  server.use(
    http[method.toLowerCase()](path.startsWith('/') ? STUB_API_URL + path : path, async ({ request, params }) => {
      const text = await request.text();
      const { searchParams } = new URL(request.url);
      // The values of a repeated parameter are joined with commas.
      const query = Object.fromEntries([...searchParams].map(([name]) => [name, searchParams.getAll(name).join()]));
      const result = await handler({ body: text ? JSON.parse(text) : undefined, query, params });
      return result instanceof Response ? result : HttpResponse.json(result, { headers: buildHeaders() });
    }),
  );
  return handler;
}

export function buildErrorResponse(code, details) {
  const body = { code, message: getErrorMessage(code, 'en', details), details };
  return HttpResponse.json(body, { status: getErrorStatus(code), headers: buildHeaders() });
}

export function dropConnection() {
  return HttpResponse.error();
}

/** Leaves a request open until the test ends. */
export function withholdResponse() {
  return new Promise((resolve) => withheldResponses.push(resolve));
}
