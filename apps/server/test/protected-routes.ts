import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createServer } from '../src/create-server.ts';
import { testContext } from './test-server.ts';

/** Returns every route as Fastify registers it, with a `name` such as `GET /wallet`. */
export async function listRoutes() {
  const routes = [];
  const recordRoutes = ({ fastify }) => fastify.addHook('onRoute', (route) => void routes.push(route));
  subscribe('fastify.initialization', recordRoutes);
  await (await createServer(testContext)).close();
  unsubscribe('fastify.initialization', recordRoutes);
  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map((route) => ({ ...route, name: `${route.method} ${route.url}` }));
}

/** Returns the name of every route that needs a credential. */
export async function listProtectedRoutes() {
  return (await listRoutes())
    .filter(({ config }) => config?.roles !== 'public')
    .map(({ name }) => name)
    .sort();
}
