import { once } from 'node:events';
import { request } from 'node:http';
import { Registry } from 'prom-client';
import { expect, onTestFinished } from 'vitest';
import { createLogger } from '../src/create-logger.ts';
import { createServer } from '../src/create-server.ts';
import { testContext } from './test-server.ts';
import { waitUntil } from './wait-until.ts';

/** Starts another server on the test database, with its own counters and log. It stops when the test ends. */
export async function startExtraServer(contextOverrides) {
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(JSON.parse(line)) });
  const metricsRegistry = new Registry();
  const context = { ...testContext, logger, ...contextOverrides };
  const server = await createServer(context, { metricsRegistry });
  let admittedCount = 0;
  server.addHook('preParsing', async () => void (admittedCount += 1));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  function waitForRequestCount(routeClass, expectedCount) {
    return waitUntil(async () => {
      const { values } = await metricsRegistry.getSingleMetric('wallet_http_requests_in_progress').get();
      expect(values).toContainEqual({ labels: { route_class: routeClass }, value: expectedCount });
    });
  }

  /** Sends the headers of a POST request and none of its body. */
  function sendHeaders(path, { token, bodyBytes }) {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': bodyBytes,
    };
    const clientRequest = request(url + path, { method: 'POST', headers, agent: false });
    const response = once(clientRequest, 'response').then(
      ([message]) => message,
      (error) => error,
    );
    clientRequest.on('error', () => undefined).flushHeaders();
    onTestFinished(() => clientRequest.destroy());
    return { clientRequest, response };
  }

  /** Waits until `expectedCount` requests have passed every check that precedes the body. */
  function waitForAdmissions(expectedCount) {
    return waitUntil(() => expect(admittedCount).toBe(expectedCount));
  }

  return { server, context, url, logLines, sendHeaders, waitForAdmissions, waitForRequestCount };
}
