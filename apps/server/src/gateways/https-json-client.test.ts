import { inspect } from 'node:util';
import { startFakeHttpsServer } from '@wallet/dev/fakes/start-fake-https-server.ts';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createHttpsJsonClient } from './https-json-client.ts';

async function requestValue(responseBody, configOverrides) {
  const fakeServer = await startFakeHttpsServer((server) => server.get('/value', () => responseBody));
  const client = createHttpsJsonClient({ ...fakeServer.clientConfig, ...configOverrides });
  onTestFinished(() => client.close().then(fakeServer.stop));
  return client.sendRequest({ method: 'GET', path: '/value', responseSchemas: { 200: z.object({ value: z.int() }) } });
}

it('returns the body from a server that the configured authority signed', async () => {
  expect(await requestValue({ value: 1 })).toEqual({ value: 1 });
});

it('rejects an untrusted certificate', async () => {
  await expect(requestValue({ value: 1 }, { certificateAuthority: undefined })).rejects.toThrow(/self.signed/);
});

it('rejects an unexpected status', async () => {
  await expect(requestValue({ value: 1 }, { apiKey: 'wrong' })).rejects.toThrow('status=401');
});

it.each([{ value: '003100724821' }, 'account 003100724821'])('rejects the body %j without quoting it', async (body) => {
  const error = await requestValue(body).catch((reason) => reason);

  expect(error.message).toContain('unexpected response');
  expect(inspect(error, { depth: 5 })).not.toContain('003100724821');
});
