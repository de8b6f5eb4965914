import { once } from 'node:events';
import { connect } from 'node:net';
import { createApiClient } from '@wallet/api';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { listRoutes } from '../../test/protected-routes.ts';
import { buildTransferRequest, countConcurrentOutcomes, signInWithCode, WRONG_PIN } from '../../test/requests.ts';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { CLASS_BY_ROUTE } from './route-classes.ts';

async function sendPayment(baseUrl) {
  const { token } = await createTestUser({ usdCents: 100 });
  return createApiClient({ baseUrl, token }).createTransfer(buildTransferRequest(await createTestUser()));
}

it('assigns classes only to routes that exist', async () => {
  const routeNames = (await listRoutes()).map((route) => route.name);

  expect([...CLASS_BY_ROUTE.keys()].filter((name) => !routeNames.includes(name))).toEqual([]);
});

describe('with 256 sign-ups that wait for the SMS gateway', () => {
  async function startSignUps() {
    const { promise: delivery, resolve: deliverMessages } = Promise.withResolvers();
    const extraServer = await startExtraServer({
      gateways: { ...testContext.gateways, sms: { sendMessage: () => delivery } },
    });
    const requestCode = () =>
      extraServer.server.inject({ method: 'POST', url: '/auth/code', body: { phone: generatePhone() } });
    const responses = Promise.all(Array.from({ length: 256 }, requestCode));
    function finishSignUps() {
      deliverMessages();
      return responses;
    }
    onTestFinished(finishSignUps);
    await extraServer.waitForRequestCount('signInCode', 256);
    return { ...extraServer, requestCode, finishSignUps };
  }

  it('rejects another before its body arrives', async () => {
    const { sendHeaders } = await startSignUps();

    const { statusCode, headers } = await sendHeaders('/auth/code', { bodyBytes: 20 }).response;

    expect({ statusCode, retryAfter: headers['retry-after'] }).toEqual({ statusCode: 503, retryAfter: '1' });
  });

  it('completes a payment', async () => {
    expect(await sendPayment((await startSignUps()).url)).toMatchObject({ status: 'completed' });
  });

  it('accepts another once they have ended', async () => {
    const { requestCode, finishSignUps } = await startSignUps();

    await finishSignUps();

    expect((await requestCode()).statusCode).toBe(200);
  });
});

it('completes a payment while more unlocks are blocked than the pool has connections', async () => {
  const { url, server, waitForRequestCount } = await startExtraServer();
  const user = await createTestUser();
  const headers = { authorization: `Bearer ${(await signInWithCode(user.phone)).token}` };
  const blocker = await testContext.database.startTransaction().execute();
  await blocker.selectFrom('users').select('id').where('id', '=', user.userId).forUpdate().execute();
  const unlocks = countConcurrentOutcomes(40, () =>
    server.inject({ method: 'POST', url: '/auth/unlock', headers, body: { pin: WRONG_PIN } }),
  );
  onTestFinished(() => Promise.all([blocker.rollback().execute(), unlocks]));
  await waitForRequestCount('secretHash', 40);

  expect(await sendPayment(url)).toMatchObject({ status: 'completed' });
});

describe('with an address that has reached its limit of invalid tokens', () => {
  async function startInvalidRequests() {
    testContext.config.requestsPerMinutePerIp = 1;
    const { server, url, waitForRequestCount } = await startExtraServer();
    const headers = { authorization: 'Bearer atm.unknown' };
    const sendRequest = () => server.inject({ method: 'POST', url: '/transfers', headers, remoteAddress: '127.0.0.2' });
    await sendRequest();
    const blocker = await testContext.database.startTransaction().execute();
    await sql`lock table atms`.execute(blocker);
    const responses = countConcurrentOutcomes(8, sendRequest);
    onTestFinished(() => Promise.all([blocker.rollback().execute(), responses]));
    await waitForRequestCount('throttledAuthentication', 8);
    return { url, sendRequest };
  }

  it('rejects a ninth concurrent request from it', async () => {
    expect((await (await startInvalidRequests()).sendRequest()).statusCode).toBe(503);
  });

  it('completes a payment from another address', async () => {
    expect(await sendPayment((await startInvalidRequests()).url)).toMatchObject({ status: 'completed' });
  });
});

it('accepts a sign-up while 256 clients withhold their bodies', async () => {
  const { server, sendHeaders, waitForAdmissions } = await startExtraServer();
  Array.from({ length: 256 }, () => sendHeaders('/auth/code', { bodyBytes: 20 }));
  await waitForAdmissions(256);

  const response = await server.inject({ method: 'POST', url: '/auth/code', body: { phone: generatePhone() } });

  expect(response.statusCode).toBe(200);
});

it.each(['GET', 'HEAD'])('frees the slot of a statement after a %s request', async (method) => {
  const { url, waitForRequestCount } = await startExtraServer();
  const headers = { authorization: `Bearer ${(await createTestUser()).token}` };

  const response = await fetch(`${url}/statement`, { method, headers });

  expect(response.status).toBe(200);
  await waitForRequestCount('export', 0);
});

it('frees the slots of pipelined statements whose client disconnects', async () => {
  const { url, waitForAdmissions, waitForRequestCount } = await startExtraServer();
  const { token } = await createTestUser();
  const socket = connect(new URL(url).port, '127.0.0.1');
  const statementRequest = `GET /statement HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${token}\r\n\r\n`;

  await once(socket.end(statementRequest.repeat(3)), 'finish');
  socket.destroy();

  await waitForAdmissions(3);
  await waitForRequestCount('export', 0);
});
