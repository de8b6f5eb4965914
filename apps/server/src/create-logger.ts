import { destination as createDestination, type DestinationStream, type Logger, pino } from 'pino';

/** Lines are dropped while this much waits for a blocked standard output. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/** The default destination writes to standard output asynchronously. pino flushes it when the process exits. */
export function createLogger(
  level: string,
  destination: DestinationStream = createDestination({ sync: false, maxLength: MAX_BUFFERED_BYTES }),
): Logger {
  // A PostgreSQL error quotes the failing row in `detail`, and a pool error carries its `client` with the password.
  return pino({ level, redact: ['err.detail', 'err.client'] }, destination);
}
