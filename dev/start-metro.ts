import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '..');

interface MetroOptions {
  /** Relative to the repository root. */
  projectDirectory: string;
  preferredPort: number;
  environment: Record<string, string>;
}

interface Metro {
  port: number;
  /** Resolves when the process exits, for any reason. */
  exit: Promise<unknown>;
  stop: () => Promise<unknown>;
}

export async function startMetro({ projectDirectory, preferredPort, environment }: MetroOptions): Promise<Metro> {
  const port = await getPort({ port: preferredPort });
  const subprocess = execa('expo', ['start', '--port', String(port)], {
    cwd: path.join(REPOSITORY_ROOT, projectDirectory),
    preferLocal: true,
    // Offline mode needs neither internet access nor an Expo account.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  return {
    port,
    exit: subprocess,
    stop: () => {
      subprocess.kill();
      return subprocess;
    },
  };
}
