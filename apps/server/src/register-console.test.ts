import { randomUUID } from 'node:crypto';
import { CONSOLE_API_PATH, OPERATOR_ROLES } from '@wallet/api/console';
import { installAtm } from '@wallet/dev/fakes/atm-machines.ts';
import { expect, it } from 'vitest';
import { createCashier, createOwner } from '../test/businesses.ts';
import { createTestOperator } from '../test/operators.ts';
import { listProtectedRoutes, listRoutes } from '../test/protected-routes.ts';
import { createTestUser, testApiUrl, testContext } from '../test/test-server.ts';

/** The first path segment of every route that each role may call, besides its own session and password. */
const RESOURCES_BY_ROLE = {
  supportOperator: [
    'kyc-cases',
    'recovery-cases',
    'business-cases',
    'deletion-cases',
    'users',
    'wallets',
    'overdue-payments',
    'resolutions',
    'refused-atm-reports',
  ],
  treasuryOperator: ['treasury', 'reconciliations', 'corrections', 'partial-invoices', 'pauses'],
  administrator: ['operators', 'atms', 'atm-imports', 'audit-events'],
};

const protectedRoutes = await listProtectedRoutes();

function getConsoleResource(routeName) {
  return routeName.split(`${CONSOLE_API_PATH}/`)[1]?.split('/')[0];
}

/** Calls every protected route, and returns those that do not deny `token`. Sign-out is last, since it ends the session. */
async function listPermittedRoutes(token) {
  const signOutRoute = `DELETE ${CONSOLE_API_PATH}/session`;
  const permittedRoutes = [];
  for (const routeName of [...protectedRoutes.filter((name) => name !== signOutRoute), signOutRoute]) {
    if (!(await isDenied(routeName, token))) {
      permittedRoutes.push(routeName);
    }
  }
  return permittedRoutes.sort();
}

async function isDenied(routeName, token) {
  const [method, path] = routeName.split(' ');
  const response = await fetch(testApiUrl + path.replace(/:\w+/g, randomUUID()), {
    method,
    headers: { authorization: `Bearer ${token}` },
  });
  return (await response.json()).code === 'forbidden';
}

it.each(OPERATOR_ROLES)('permits %s only its own routes, and none outside the console', async (role) => {
  const { token } = await createTestOperator(role);
  const resources = [...RESOURCES_BY_ROLE[role], 'session', 'password'];

  const permittedRoutes = await listPermittedRoutes(token);

  expect(permittedRoutes).toEqual(protectedRoutes.filter((name) => resources.includes(getConsoleResource(name))));
});

it.each(
  Object.entries({
    user: async () => (await createTestUser()).token,
    cashier: async () => (await createCashier(await createOwner())).token,
    ATM: async () => (await installAtm(testContext)).credential,
    treasury: () => testContext.config.treasuryApiKey,
  }),
)('denies every console route to the %s token', async (_name, createToken) => {
  const token = await createToken();

  for (const routeName of protectedRoutes.filter(getConsoleResource)) {
    expect(await isDenied(routeName, token), routeName).toBe(true);
  }
});

it('has no public route but sign-in and activation', async () => {
  const routes = (await listRoutes()).filter(
    ({ name, config }) => getConsoleResource(name) && config.roles === 'public',
  );

  expect(routes.map(({ name }) => name)).toEqual([
    'POST /console/api/session',
    'POST /console/api/activation/start',
    'POST /console/api/activation/complete',
  ]);
});
