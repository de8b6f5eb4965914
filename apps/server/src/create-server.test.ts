import { expect, it } from 'vitest';
import { testApiUrl } from '../test/test-server.ts';

async function sendRequest(path, options) {
  const response = await fetch(testApiUrl + path, options);
  return { status: response.status, body: await response.json() };
}

function postJson(path, body) {
  return sendRequest(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
}

it.each([
  { acceptLanguage: 'es-SV', message: 'No encontramos lo que buscas.' },
  { acceptLanguage: 'fr, en;q=0.4, es;q=0.8', message: 'No encontramos lo que buscas.' },
  { acceptLanguage: 'en-US', message: 'We couldn’t find that.' },
])('translates an error for Accept-Language $acceptLanguage', async ({ acceptLanguage, message }) => {
  const response = await sendRequest('/unknown', { headers: { 'accept-language': acceptLanguage } });

  expect(response).toEqual({ status: 404, body: { code: 'not_found', message } });
});

it('rejects malformed JSON', async () => {
  expect(await postJson('/auth/code', '{')).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('rejects a body above 64 KiB', async () => {
  const response = await postJson('/auth/code', JSON.stringify({ phone: '7'.repeat(65_536) }));

  expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
});

it('describes a route’s request schema in OpenAPI', async () => {
  const { body } = await sendRequest('/openapi.json');

  const schema = body.paths['/conversions'].post.requestBody.content['application/json'].schema;
  expect(schema.required).toEqual(['id', 'authorization', 'quoteId']);
});
