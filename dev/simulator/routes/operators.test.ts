import { expect, it } from 'vitest';
import { publicConsoleApi } from '../../../apps/server/test/operators.ts';
import { testContext } from '../../../apps/server/test/test-server.ts';
import { createDemoOperators, DEMO_OPERATORS } from '../../demo/operators.ts';
import { SAMPLE_PASSWORD } from '../../sample-data/create-sample-operator.ts';
import { createSimulator } from '../create-simulator.ts';

const simulator = createSimulator(testContext);

it.each(DEMO_OPERATORS)('shows the code with which $email signs in', async ({ email, role }) => {
  await createDemoOperators(testContext);
  const { items } = (await simulator.inject('/operators')).json();
  const { totpCode } = items.find((operator) => operator.email === email);

  const session = await publicConsoleApi.signIn({ email, password: SAMPLE_PASSWORD, totpCode });

  expect(session.operator.role).toBe(role);
});
