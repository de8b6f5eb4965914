import { createApiClient } from '@wallet/api';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { waitUntil } from '../../test/wait-until.ts';

it('finishes a request in progress before it closes', async () => {
  const { promise: delivery, resolve: deliverMessage } = Promise.withResolvers();
  const gateways = { ...testContext.gateways, sms: { sendMessage: () => delivery } };
  const { server, url, waitForRequestCount } = await startExtraServer({ gateways });
  const response = createApiClient({ baseUrl: url }).requestSignInCode({ phone: generatePhone() });
  await waitForRequestCount('signInCode', 1);

  const closing = server.close();
  await waitUntil(() => expect(server.server.listening).toBe(false));
  deliverMessage();
  await closing;

  expect(await response).toEqual({});
});

it('responds to a long poll without waiting for its timeout', async () => {
  const { server, url, waitForAdmissions } = await startExtraServer();
  const { api, token } = await createTestUser();
  const { id } = await api.createInvoice({ rail: 'lightning' });
  const response = fetch(`${url}/invoices/${id}?timeoutSeconds=5`, { headers: { authorization: `Bearer ${token}` } });
  // The poll's timer is created under fake timers, so only the shutdown can end the poll.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => vi.useRealTimers());
  await waitForAdmissions(1);

  await server.close();

  expect(await (await response).json()).toMatchObject({ id, status: 'open' });
});
