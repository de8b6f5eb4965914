import type { ErrorCode } from '@wallet/api';

/** A failed exchange with an external LNURL service. */
export class LnurlError extends Error {
  override readonly name = 'LnurlError';
  readonly code: ErrorCode;
  /** The service's own explanation, or an empty string. */
  readonly reason: string;

  constructor(code: ErrorCode, message: string, { reason = '', cause }: { reason?: string; cause?: unknown } = {}) {
    super(message, { cause });
    this.code = code;
    this.reason = reason;
  }
}
