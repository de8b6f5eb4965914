import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { test as baseTest, expect } from '@playwright/test';
import { DEMO_USERS } from '@wallet/dev/demo/users.ts';
import { SAMPLE_PIN } from '@wallet/dev/sample-data/sample-pin.ts';
import { startBackendProcess } from '@wallet/dev/start-backend-process.ts';
import { selectLanguage } from '@wallet/domain';
import Fastify from 'fastify';
import { createAppDriver } from './create-app-driver.ts';
import { createBackendDriver } from './create-backend-driver.ts';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');
const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

async function provideBackend({}, use) {
  const backend = await startBackendProcess();
  await use(createBackendDriver(backend));
  await backend.stop();
}

async function providePreviewUrl({}, use) {
  const server = Fastify({ forceCloseConnections: true }).register(fastifyStatic, { root: PREVIEW_EXPORT_DIRECTORY });
  await use(await server.listen({ host: '127.0.0.1', port: 0 }));
  await server.close();
}

async function provideDemoUser({ backend }, use) {
  await use(await backend.signIn(DEMO_USERS[0].phone, SAMPLE_PIN));
}

async function provideDemoOwner({ backend }, use) {
  await use(await backend.signIn(DEMO_USERS.find(({ username }) => username === 'rosa').phone, SAMPLE_PIN));
}

export const test = baseTest.extend({
  backend: [provideBackend, { scope: 'worker' }],
  previewUrl: [providePreviewUrl, { scope: 'worker' }],
  /** The demo user with the longest history. Tests share this user, so none may change the balances. */
  demoUser: [provideDemoUser, { scope: 'worker' }],
  /** The demo user who has a business. Tests share this user too. */
  demoOwner: [provideDemoOwner, { scope: 'worker' }],
  /** Returns a driver for another phone. An uncaught error on any phone fails the test. */
  createApp: async ({ context, backend, previewUrl, locale }, use) => {
    const errors = [];
    context.on('weberror', (event) => errors.push(event.error()));
    await use(async () =>
      createAppDriver(await context.newPage(), {
        previewUrl,
        apiUrl: backend.apiUrl,
        language: selectLanguage([locale]),
      }),
    );
    expect(errors).toEqual([]);
  },
  app: async ({ createApp }, use) => use(await createApp()),
});
