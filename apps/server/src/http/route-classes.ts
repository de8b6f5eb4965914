import type { FastifyRequest } from 'fastify';

interface RouteClassLimits {
  /** Requests in progress in one process, queued ones included. One more gets a 503. */
  maxRequestCount: number;
  /** Handlers that run at once. Without it, every admitted request runs. */
  concurrency?: number;
}

/**
 * Each class has its own capacity, so an overloaded class leaves the others working. A running handler can hold one
 * pooled database connection, and one that hashes a secret or decodes a photo also a thread of libuv's pool.
 */
export const ROUTE_CLASSES = {
  payment: { maxRequestCount: 1024 },
  longPoll: { maxRequestCount: 4096 },
  signInCode: { maxRequestCount: 256 },
  signIn: { maxRequestCount: 256, concurrency: 2 },
  secretHash: { maxRequestCount: 256, concurrency: 2 },
  upload: { maxRequestCount: 32, concurrency: 1 },
  export: { maxRequestCount: 4 },
  health: { maxRequestCount: Infinity },
  other: { maxRequestCount: 1024 },
  // A request is in one of these until its token is checked. Many users can share an address, so one that sends too
  // many invalid tokens is throttled instead of blocked.
  authentication: { maxRequestCount: 8192 },
  throttledAuthentication: { maxRequestCount: 8 },
} satisfies Record<string, RouteClassLimits>;

export type RouteClass = keyof typeof ROUTE_CLASSES;

/** A route that is not listed has the class `other`. */
export const CLASS_BY_ROUTE = new Map<string, RouteClass>([
  ['POST /transfers', 'payment'],
  ['POST /conversions', 'payment'],
  ['POST /refunds', 'payment'],
  ['POST /bank/transfers', 'payment'],
  ['POST /cashcodes', 'payment'],
  ['POST /tax/payments', 'payment'],
  ['POST /transactions/:id/resolve', 'payment'],
  ['POST /atm/claims', 'payment'],
  ['PUT /atm/claims/:id/report', 'payment'],
  ['GET /invoices/:id', 'longPoll'],
  ['POST /auth/code', 'signInCode'],
  ['POST /me/phone/code', 'signInCode'],
  ['POST /auth/verify', 'signIn'],
  ['POST /auth/pin', 'secretHash'],
  ['PUT /auth/pin', 'secretHash'],
  ['POST /auth/unlock', 'secretHash'],
  ['POST /recovery/pin', 'secretHash'],
  ['POST /console/api/session', 'secretHash'],
  ['POST /console/api/activation/complete', 'secretHash'],
  ['PUT /console/api/password', 'secretHash'],
  ['POST /businesses/:id/verification', 'upload'],
  ['POST /console/api/atm-imports', 'upload'],
  ['POST /console/api/atm-imports/preview', 'upload'],
  ['POST /kyc', 'upload'],
  ['POST /recovery', 'upload'],
  ['GET /statement', 'export'],
  ['GET /health', 'health'],
  ['GET /health/live', 'health'],
  ['GET /health/ready', 'health'],
]);

export function getRouteClass({ method, routeOptions }: FastifyRequest): RouteClass {
  // Fastify serves HEAD with the GET handler.
  return CLASS_BY_ROUTE.get(`${method === 'HEAD' ? 'GET' : method} ${routeOptions.url}`) ?? 'other';
}
