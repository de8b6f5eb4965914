import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createServer } from '../src/create-server.ts';
import { testContext } from './test-server.ts';

/** Returns every route that needs a credential, as Fastify registers it. */
export async function listProtectedRoutes() {
  const routes = [];
  const recordRoutes = ({ fastify }) => fastify.addHook('onRoute', (route) => void routes.push(route));
  subscribe('fastify.initialization', recordRoutes);
  await (await createServer(testContext)).close();
  unsubscribe('fastify.initialization', recordRoutes);
  return routes
    .filter(({ method, config }) => method !== 'HEAD' && config?.roles !== 'public')
    .map(({ method, url }) => `${method} ${url}`)
    .sort();
}
