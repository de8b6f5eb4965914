// Schemas are exported here as types only, which keeps zod out of the phone's bundle.
export type * from './schemas/index.ts';
export * from './client/create-api-client.ts';
export * from './client/errors.ts';
export * from './client/send-request.ts';
export * from './errors/error-catalog.ts';
export type { ErrorDetails } from './errors/error-definition.ts';
