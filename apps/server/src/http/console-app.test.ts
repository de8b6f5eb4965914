import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { createServer } from '../create-server.ts';
import { serveConsoleApp } from './console-app.ts';

async function createConsoleServer(directory) {
  const server = await createServer(testContext);
  await server.register(serveConsoleApp, { directory });
  return server;
}

const buildDirectory = await mkdtemp(path.join(tmpdir(), 'console-'));
await mkdir(path.join(buildDirectory, 'assets'));
await writeFile(path.join(buildDirectory, 'index.html'), '<title>Console</title><meta nonce="STYLE_NONCE">');
await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), 'export {};');
const server = await createConsoleServer(buildDirectory);

afterAll(async () => {
  await server.close();
  await rm(buildDirectory, { recursive: true });
});

it.each(['/console/', '/console/users/42?tab=history'])('serves the page at %s', async (url) => {
  const response = await server.inject(url);

  expect(response.body).toContain('<title>Console</title>');
  expect(response.headers).toMatchObject({ 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' });
});

it('redirects the address without a trailing slash', async () => {
  expect((await server.inject('/console')).headers.location).toBe('/console/');
});

it('forbids framing', async () => {
  const { headers } = await server.inject('/console/');

  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  expect(headers['x-frame-options']).toBe('DENY');
});

it('allows only the inline styles that carry the nonce of the page', async () => {
  const { body, headers } = await server.inject('/console/');

  const [, nonce] = /nonce="([0-9a-f]{32})"/.exec(body);
  expect(headers['content-security-policy']).toContain(`style-src 'self' 'nonce-${nonce}';`);
});

it('lets the browser cache an asset', async () => {
  const response = await server.inject('/console/assets/index-1a2b.js');

  expect(response.body).toBe('export {};');
  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it.each(['/console/assets/missing.js', '/console/api/missing'])('responds to %s with an uncached 404', async (url) => {
  const response = await server.inject(url);

  expect(response).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-store' } });
});

it('names the build command when the console is not built', async () => {
  const unbuiltServer = await createConsoleServer(path.join(buildDirectory, 'missing'));
  onTestFinished(() => unbuiltServer.close());

  const response = await unbuiltServer.inject('/console/');

  expect(response).toMatchObject({ statusCode: 503, body: expect.stringContaining('npm run build:console') });
});
