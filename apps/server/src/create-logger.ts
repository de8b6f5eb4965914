import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A PostgreSQL error quotes the failing row in `detail`, and a pool error carries its `client` with the password.
  return pino({ level, redact: ['err.detail', 'err.client'] }, destination);
}
