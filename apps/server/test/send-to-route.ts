import { randomUUID } from 'node:crypto';
import { testApiUrl } from './test-server.ts';

/** Sends `request` to the route with `routeName`, such as `GET /sales/:id`. An absent parameter is a random id. */
export async function sendToRoute(routeName, { token, params = {}, query, body }) {
  const [method, pattern] = routeName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name] ?? randomUUID()).toWellFormed()),
  );
  const response = await fetch(`${testApiUrl}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, text, code: response.ok ? undefined : JSON.parse(text).code };
}
