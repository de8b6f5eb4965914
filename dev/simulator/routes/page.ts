import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Server } from '@wallet/server/http/server.ts';

const PAGE_DIRECTORY = path.join(import.meta.dirname, '../page');

async function buildPage(): Promise<void> {
  const { build } = await import('vite');
  // Parallel test backends share the output directory, so emptying it would delete files that another one serves.
  await build({ root: PAGE_DIRECTORY, configFile: false, logLevel: 'error', build: { emptyOutDir: false } });
}

/** Serves the simulator's web page. It is built at the first visit, which keeps start-up fast. */
export function registerPageRoutes(simulator: Server): void {
  let pageBuild: Promise<void> | undefined;
  void simulator.register(fastifyStatic, { root: path.join(PAGE_DIRECTORY, 'dist'), suppressWarning: true });
  simulator.get('/', async (_request, reply) => {
    pageBuild ??= buildPage();
    await pageBuild;
    return reply.sendFile('index.html');
  });
}
