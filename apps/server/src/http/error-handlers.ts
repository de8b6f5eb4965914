import { type ErrorBody, getErrorMessage, getErrorStatus, isErrorCode } from '@wallet/api';
import type { FastifyError } from 'fastify';
import { isDatabaseOutage } from '../database/errors.ts';
import { ApiError } from './api-error.ts';
import { getRequestLanguage } from './request-language.ts';
import type { Server } from './server.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** For the request's log line. An unexpected error is its `cause`. */
    failure: ApiError | null;
  }
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    const code = isErrorCode(issue.message) ? issue.message : 'invalid_request';
    return new ApiError(code, `field=${field} failed check=${issue.keyword}`, { field });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    // The message of a parser error can quote the request body, so only its code is kept.
    return new ApiError(error.statusCode === 413 ? 'request_too_large' : 'invalid_request', error.code);
  }
  const failure = new ApiError(isDatabaseOutage(error) ? 'service_unavailable' : 'internal_error', error.message);
  failure.cause = error;
  return failure;
}

/** Maps every failure to `{ code, message }` in the request's language. */
export function registerErrorHandlers(server: Server): void {
  server.decorateRequest('failure', null);

  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no route matches method=${request.method}`);
  });

  server.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    request.failure = toApiError(error);
    const { code, details } = request.failure;
    if (details?.retryAfterSeconds !== undefined) {
      reply.header('retry-after', details.retryAfterSeconds);
    }
    const body: ErrorBody = { code, message: getErrorMessage(code, getRequestLanguage(request), details), details };
    return reply.status(getErrorStatus(code)).send(body);
  });
}
