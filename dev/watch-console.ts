import path from 'node:path';
import { execa } from 'execa';

/** Builds the operator console now and whenever its source changes. Returns a function that stops the watcher. */
export function watchConsole(): () => Promise<unknown> {
  const subprocess = execa('vite', ['build', '--watch', '--logLevel', 'warn'], {
    cwd: path.join(import.meta.dirname, '../apps/admin'),
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  return () => {
    subprocess.kill();
    return subprocess;
  };
}
