import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEFAULT_DATABASE_NAME = 'bitcoin_dollar_wallet';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const DEFAULT_SOCKET_DIRECTORY = '/tmp';

/** Returns `DATABASE_URL`, or else a URL for the local server's socket and the operating system user. */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : DEFAULT_SOCKET_DIRECTORY;
  return `postgresql:///${DEFAULT_DATABASE_NAME}?host=${host}&user=${encodeURIComponent(userInfo().username)}`;
}

/** Uses a pattern because `URL` rejects the socket form `postgresql://user@/name`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}
