import { CONSOLE_API_PATH } from '@wallet/api/console';
import { expect, it } from 'vitest';
import { CONSOLE_ACTIONS } from '../../../test/console-actions.ts';
import { createTestOperator } from '../../../test/operators.ts';
import { listRoutes } from '../../../test/protected-routes.ts';
import { testContext } from '../../../test/test-server.ts';

/** These change nothing but a rate limit counter or the idle timeout, and show no user's data. */
const UNAUDITED_ROUTES = ['POST /session/renew', 'POST /activation/start', 'POST /atm-imports/preview'];

const routes = (await listRoutes())
  .filter(({ method, url }) => method !== 'GET' && url.startsWith(CONSOLE_API_PATH))
  .map(({ name, config }) => ({ name: name.replace(CONSOLE_API_PATH, ''), roles: config.roles }))
  .filter(({ name }) => !UNAUDITED_ROUTES.includes(name));

function listEvents() {
  return testContext.database.selectFrom('auditEvents').selectAll().orderBy('sequenceNumber').execute();
}

it('has an entry in CONSOLE_ACTIONS for every mutating route', () => {
  expect(Object.keys(CONSOLE_ACTIONS).sort()).toEqual(routes.map(({ name }) => name).sort());
});

it.each(routes)('audits $name under its operator', async ({ name, roles }) => {
  const sendRequest = await CONSOLE_ACTIONS[name]();
  const operator = roles === 'public' ? undefined : await createTestOperator(roles[0]);
  const previousEventCount = (await listEvents()).length;

  await sendRequest(operator?.api, operator);

  const newEvents = (await listEvents()).slice(previousEventCount);
  expect(newEvents[0]).toMatchObject({ operatorId: operator?.id ?? expect.any(String), ipAddress: '127.0.0.1' });
});
