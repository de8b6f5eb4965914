import { expect, it } from 'vitest';
import { listProtectedRoutes } from '../../test/protected-routes.ts';
import { signInWithCode } from '../../test/requests.ts';
import { createTestUser, testApiUrl } from '../../test/test-server.ts';

const DENIAL_CODES = ['forbidden', 'pin_required'];
const SIGN_OUT_ROUTE = 'DELETE /auth/session';

/** Calls every protected route as someone who has only the sign-in code of `user`. */
async function walkRoutes(user) {
  const { token } = await signInWithCode(user.phone);
  const routes = (await listProtectedRoutes()).filter((route) => route !== SIGN_OUT_ROUTE);
  const responses = [];
  for (const route of routes) {
    const [method, url] = route.split(' ');
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(testApiUrl + url.replace(/:\w+/g, user.walletId), { method, headers });
    responses.push({ route, text: await response.text() });
  }
  return responses;
}

it('denies a code-only session every route but those of sign-in, recovery and terminals', async () => {
  const responses = await walkRoutes(await createTestUser());

  const allowedResponses = responses.filter(({ text }) => !DENIAL_CODES.includes(JSON.parse(text).code));
  expect(allowedResponses.map(({ route }) => route)).toEqual([
    'DELETE /auth/session/terminal',
    'GET /auth/session',
    'GET /cashier/status',
    'GET /recovery',
    'POST /auth/unlock',
    'POST /recovery',
    'POST /recovery/pin',
    'PUT /auth/session/terminal',
  ]);
});

it('shows a code-only session no balance or identity on any route', async () => {
  const user = await createTestUser({ usdCents: 86_420_013, fullName: 'Ximena Portillo' });

  const text = JSON.stringify(await walkRoutes(user));

  expect(text).not.toMatch(new RegExp(`86420013|Ximena|${user.username}|${user.nationalId}`));
});
