import { inspect } from 'node:util';
import { startFakeHttpsServer } from '@wallet/dev/fakes/start-fake-https-server.ts';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createHttpsJsonClient, notFoundSchema } from './https-json-client.ts';

const RESPONSE_SCHEMAS = { 200: z.object({ value: z.int() }), 404: notFoundSchema };

async function requestValue(handleRequest, configOverrides) {
  const fakeServer = await startFakeHttpsServer((server) => server.get('/value', handleRequest));
  const client = createHttpsJsonClient({ ...fakeServer.clientConfig, ...configOverrides });
  onTestFinished(() => client.close().then(fakeServer.stop));
  return client.sendRequest({ method: 'GET', path: '/value', responseSchemas: RESPONSE_SCHEMAS });
}

it('returns the body from a server that the configured authority signed', async () => {
  expect(await requestValue(() => ({ value: 1 }))).toEqual({ value: 1 });
});

it('rejects an untrusted certificate', async () => {
  await expect(requestValue(() => ({ value: 1 }), { certificateAuthority: undefined })).rejects.toThrow(/self.signed/);
});

it('rejects an unexpected status', async () => {
  await expect(requestValue(() => ({ value: 1 }), { apiKey: 'wrong' })).rejects.toThrow('status=401');
});

it('rejects a response whose body is truncated', async () => {
  function sendTruncatedResponse({ socket }, reply) {
    reply.hijack();
    socket.end('HTTP/1.1 404 Not Found\r\ncontent-length: 100\r\n\r\n{');
  }

  await expect(requestValue(sendTruncatedResponse)).rejects.toThrow();
});

it.each([{ value: '003100724821' }, 'account 003100724821'])('rejects the body %j without quoting it', async (body) => {
  const error = await requestValue(() => body).catch((reason) => reason);

  expect(error.message).toContain('unexpected response');
  expect(inspect(error, { depth: 5 })).not.toContain('003100724821');
});
