import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from './api-error.ts';
import { CLASS_BY_ROUTE, getRouteClass, ROUTE_CLASSES, type RouteClass } from './route-classes.ts';
import type { Server } from './server.ts';

const RETRY_AFTER_SECONDS = 1;

declare module 'fastify' {
  interface FastifyRequest {
    routeClass: RouteClass;
    /** The class in which the request now holds a slot. */
    slotClass: RouteClass | null;
  }
}

export type RequestCounts = Record<RouteClass, number>;

export function buildOverloadError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/** Queues the handlers of each class that has a `concurrency`. */
function limitHandlerConcurrency(server: Server): void {
  const limiters = new Map<string | undefined, LimitFunction>(
    Object.entries(ROUTE_CLASSES).flatMap(([routeClass, limits]) =>
      'concurrency' in limits ? [[routeClass, pLimit(limits.concurrency)] as const] : [],
    ),
  );

  server.addHook('onRoute', (route) => {
    const runLimited = limiters.get(CLASS_BY_ROUTE.get(`${String(route.method)} ${route.url}`));
    const { handler } = route;
    if (runLimited) {
      route.handler = (request, reply) =>
        runLimited(() => {
          // Skipping the requests whose clients have given up lets a long queue drain.
          if (request.socket.destroyed) {
            throw buildOverloadError('the client disconnected while its request was queued');
          }
          return handler.call(request.server, request, reply);
        });
    }
  });
}

/** Calls `onEnd` when `stream` has been sent or the client has disconnected. */
function watchStream({ socket }: FastifyRequest, stream: Readable, onEnd: () => void): void {
  // The stream of a pipelined request never closes if the connection ends before its turn.
  socket.once('close', onEnd);
  stream.once('close', () => {
    socket.off('close', onEnd);
    onEnd();
  });
}

/**
 * Bounds the requests in progress per route class, and returns their live counts. Call it after the access control.
 * A request holds a slot while it is authenticated and while its handler runs, even if its client has disconnected.
 * It holds none while its body arrives, so slow clients cannot fill a class.
 */
export function registerAdmissionControl(
  server: Server,
  isThrottled: (request: FastifyRequest) => boolean,
): RequestCounts {
  const requestCounts = Object.fromEntries(Object.keys(ROUTE_CLASSES).map((name) => [name, 0])) as RequestCounts;

  function findOverloadError(routeClass: RouteClass): ApiError | undefined {
    const { maxRequestCount } = ROUTE_CLASSES[routeClass];
    return requestCounts[routeClass] >= maxRequestCount
      ? buildOverloadError(`routeClass=${routeClass} reached maxRequestCount=${maxRequestCount}`)
      : undefined;
  }

  /** Returns an error, and acquires nothing, if `slotClass` is full. */
  function acquireSlot(request: FastifyRequest, slotClass: RouteClass): ApiError | undefined {
    const error = findOverloadError(slotClass);
    if (!error) {
      requestCounts[slotClass] += 1;
      request.slotClass = slotClass;
    }
    return error;
  }

  function releaseSlot(request: FastifyRequest): void {
    if (request.slotClass) {
      requestCounts[request.slotClass] -= 1;
      request.slotClass = null;
    }
  }

  server.decorateRequest('routeClass', 'other');
  server.decorateRequest('slotClass', null);
  server.addHook('onRequest', (request, _reply, done) => {
    request.routeClass = getRouteClass(request);
    const error = findOverloadError(request.routeClass);
    if (error || request.routeOptions.config.roles === 'public') {
      done(error);
      return;
    }
    done(acquireSlot(request, isThrottled(request) ? 'throttledAuthentication' : 'authentication'));
  });
  server.addHook('preParsing', (request, _reply, _payload, done) => {
    releaseSlot(request);
    done();
  });
  server.addHook('preHandler', (request, _reply, done) => done(acquireSlot(request, request.routeClass)));
  server.addHook('onSend', (request, _reply, payload, done) => {
    if (payload instanceof Readable && !request.socket.destroyed) {
      watchStream(request, payload, () => releaseSlot(request));
    } else {
      releaseSlot(request);
    }
    done();
  });
  limitHandlerConcurrency(server);
  return requestCounts;
}
