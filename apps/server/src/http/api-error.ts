import type { ErrorCode, ErrorDetails } from '@wallet/api';

/** An expected failure. `message` is technical and goes to the log; the response has the message for `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
