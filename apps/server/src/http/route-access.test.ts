import { expect, it } from 'vitest';
import { TOKEN_FACTORIES } from '../../test/credentials.ts';
import { listRoutes } from '../../test/protected-routes.ts';
import { ROUTE_ACCESS } from '../../test/route-access.ts';
import { sendToRoute } from '../../test/send-to-route.ts';

const DENIAL_CODES = ['invalid_session', 'forbidden', 'pin_required'];

const routeNames = (await listRoutes()).map(({ name }) => name).sort();

async function listAccessibleRoutes(createToken) {
  const accessibleRoutes = [];
  let token = await createToken();
  for (const routeName of routeNames) {
    const { code } = await sendToRoute(routeName, { token });
    if (!DENIAL_CODES.includes(code)) {
      accessibleRoutes.push(routeName);
    }
    // These routes end the session or change its role.
    if (/^DELETE .*\/session/.test(routeName)) {
      token = await createToken();
    }
  }
  return accessibleRoutes;
}

it('has one expectation for every route', () => {
  expect(ROUTE_ACCESS.flatMap(({ routes }) => routes).sort()).toEqual(routeNames);
});

it.each(Object.entries(TOKEN_FACTORIES))(
  'admits the role %s to the expected routes only',
  async (role, createToken) => {
    const groups = ROUTE_ACCESS.filter(({ roles }) => roles === 'everyone' || roles.includes(role));

    expect(await listAccessibleRoutes(createToken)).toEqual(groups.flatMap(({ routes }) => routes).sort());
  },
);
