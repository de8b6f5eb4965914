import { SERVER_TIME_HEADER } from '@wallet/api';
import type { Clock } from '../clock.ts';
import type { Server } from './server.ts';

export function registerResponseHeaders(server: Server, clock: Clock): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });

  server.addHook('onSend', (request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.getNow().toISOString());
    reply.header('x-request-id', request.id);
    reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    // `close` ends only the connections that are idle when it is called, and waits for the others.
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
