import { LogController } from 'fastify';
import type { Server } from './server.ts';

/** Omits Fastify's two lines per request, which contain the URL with its query and the client's address. */
export class QuietLogController extends LogController {
  override incomingRequest(): void {
    // `registerRequestLog` writes the request's only line.
  }

  override requestCompleted(): void {
    // `registerRequestLog` writes the request's only line.
  }
}

/** Writes one line per request. `onSend` also runs after a client has disconnected, which `onResponse` does not. */
export function registerRequestLog(server: Server): void {
  server.addHook('onSend', (request, reply, _payload, done) => {
    const { method, failure } = request;
    const fields = {
      method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      code: failure?.code,
    };
    if (failure?.cause) {
      request.log.error({ ...fields, err: failure.cause }, failure.message);
    } else {
      request.log.info(fields, failure?.message ?? 'request completed');
    }
    done();
  });
}
