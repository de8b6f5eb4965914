import { expect, it } from 'vitest';
import { TOKEN_FACTORIES } from '../../test/credentials.ts';
import { listRoutes } from '../../test/protected-routes.ts';
import { ROUTE_ACCESS } from '../../test/route-access.ts';
import { sendToRoute } from '../../test/send-to-route.ts';

/** Every other role is denied with `forbidden`. */
const DENIAL_CODES_BY_ROLE = { anonymous: ['invalid_session'], lockedUser: ['forbidden', 'pin_required'] };

const routeNames = (await listRoutes()).map(({ name }) => name).sort();

async function listAccessibleRoutes(role) {
  const denialCodes = DENIAL_CODES_BY_ROLE[role] ?? ['forbidden'];
  const accessibleRoutes = [];
  let token = await TOKEN_FACTORIES[role]();
  for (const routeName of routeNames) {
    const { code } = await sendToRoute(routeName, { token });
    if (denialCodes.includes(code)) {
      continue;
    }
    accessibleRoutes.push(routeName);
    // These routes end the session or change its role.
    if (/^DELETE .*\/session/.test(routeName)) {
      token = await TOKEN_FACTORIES[role]();
    }
  }
  return accessibleRoutes;
}

it('has one expectation for every route', () => {
  expect(ROUTE_ACCESS.flatMap(({ routes }) => routes).sort()).toEqual(routeNames);
});

it.each(Object.keys(TOKEN_FACTORIES))('admits the role %s to the expected routes only', async (role) => {
  const groups = ROUTE_ACCESS.filter(({ roles }) => roles === 'everyone' || roles.includes(role));

  expect(await listAccessibleRoutes(role)).toEqual(groups.flatMap(({ routes }) => routes).sort());
});
