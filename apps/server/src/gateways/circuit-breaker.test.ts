import { startFakeHttpsServer } from '@wallet/dev/fakes/start-fake-https-server.ts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createHttpsJsonClient } from './https-json-client.ts';

/** Returns the request function of a client whose last `timeoutCount` requests timed out. */
async function prepareTimeouts(timeoutCount) {
  const server = await startFakeHttpsServer((httpsServer) => httpsServer.get('/status', () => ({})));
  const client = createHttpsJsonClient(server.clientConfig);
  onTestFinished(() => Promise.all([client.close(), server.stop()]));
  const sendRequest = () =>
    client.sendRequest({ method: 'GET', path: '/status', responseSchemas: { 200: z.object({}) } });

  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(AbortSignal.abort(new DOMException('', 'TimeoutError')));
  await Promise.allSettled(Array.from({ length: timeoutCount }, sendRequest));
  timeout.mockRestore();
  return sendRequest;
}

it('sends a request after 4 consecutive timeouts', async () => {
  const sendRequest = await prepareTimeouts(4);

  expect(await sendRequest()).toEqual({});
});

it('fails at once after 5 consecutive timeouts', async () => {
  const sendRequest = await prepareTimeouts(5);

  await expect(sendRequest()).rejects.toThrow('requests are suspended after timeoutCount=5');
});

it('sends requests again 30 seconds later', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const sendRequest = await prepareTimeouts(5);

  vi.advanceTimersByTime(30_000);

  expect(await sendRequest()).toEqual({});
});
