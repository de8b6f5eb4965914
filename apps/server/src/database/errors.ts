import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const LOCK_NOT_AVAILABLE = '55P03';
/** The SQLSTATE classes for connection exceptions, insufficient resources and operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;
/** A standby reports this until it is promoted. */
const READ_ONLY_TRANSACTION = '25006';
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg reports these failures with a message and no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered|Client was closed|Query read timeout)/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}

export function isQueryTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

export function isDatabaseOutage({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    OUTAGE_SQLSTATE_PATTERN.test(code) ||
    [READ_ONLY_TRANSACTION, LOCK_NOT_AVAILABLE].includes(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
