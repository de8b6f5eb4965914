import { Gauge, Histogram, type Registry } from 'prom-client';
import type { RequestCounts } from '../../http/admission-control.ts';
import type { Server } from '../../http/server.ts';

/** Adds the API's metrics to `registry`. The label `route` is the route's pattern, so its values are bounded. */
export function registerRequestMetrics(server: Server, registry: Registry, requestCounts: RequestCounts): void {
  const durations = new Histogram({
    name: 'wallet_http_request_duration_seconds',
    help: 'Time from the request headers to the start of the response',
    labelNames: ['method', 'route', 'status_code'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10],
    registers: [registry],
  });
  new Gauge({
    name: 'wallet_http_requests_in_progress',
    help: 'Requests that hold a slot of their route class',
    labelNames: ['route_class'],
    registers: [registry],
    collect() {
      for (const [routeClass, requestCount] of Object.entries(requestCounts)) {
        this.set({ route_class: routeClass }, requestCount);
      }
    },
  });

  server.addHook('onSend', ({ method, routeOptions }, reply, _payload, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status_code: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}
