import type { ErrorBody, ErrorCode } from '../errors/error-catalog.ts';
import type { ErrorDetails } from '../errors/error-definition.ts';

/** The API responded with an error. `message` is for the user. */
export class ApiResponseError extends Error {
  override readonly name = 'ApiResponseError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

/** No response from the API arrived, so the request may or may not have been executed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiResponseError {
  return error instanceof ApiResponseError && codes.includes(error.code);
}

/** Returns true if `error` proves that the request changed nothing. A server fault can occur after the commit. */
export function isDefiniteRejection(error: unknown): error is ApiResponseError {
  return error instanceof ApiResponseError && !['internal_error', 'service_unavailable'].includes(error.code);
}
