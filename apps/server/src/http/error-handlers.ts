import { type ErrorBody, getErrorMessage, getErrorStatus, isErrorCode } from '@wallet/api';
import type { FastifyError } from 'fastify';
import { isDatabaseOutage } from '../database/errors.ts';
import { ApiError } from './api-error.ts';
import { getRequestLanguage } from './request-language.ts';
import type { Server } from './server.ts';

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
  return new ApiError(isDatabaseOutage(error) ? 'service_unavailable' : 'internal_error', error.message);
}

/** Maps every failure to `{ code, message }` in the request's language. */
export function registerErrorHandlers(server: Server): void {
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no route matches method=${request.method}`);
  });

  server.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { code, message, details } = toApiError(error);
    if (code === 'internal_error' || code === 'service_unavailable') {
      request.log.error({ err: error }, message);
    } else {
      request.log.info({ code }, message);
    }
    if (details?.retryAfterSeconds !== undefined) {
      reply.header('retry-after', details.retryAfterSeconds);
    }
    const body: ErrorBody = { code, message: getErrorMessage(code, getRequestLanguage(request), details), details };
    return reply.status(getErrorStatus(code)).send(body);
  });
}
