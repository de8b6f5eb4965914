import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { COMPILE_CACHE_VARIABLES } from '../compile-cache.ts';
import type { DevContext } from '../dev-context.ts';
import type { ParentMessage } from './child-context.ts';

/** The `application_name` of the children's database connections. */
export const CHILD_APPLICATION_NAME = 'wallet-child-process';

// As in `npm start`. By default, V8 sizes its heap by the machine's memory and glibc keeps large freed blocks.
const ALLOCATOR_VARIABLES = { MALLOC_MMAP_THRESHOLD_: '131072' };
const HEAP_OPTIONS = ['--max-semi-space-size=16', '--max-old-space-size=512'];

export type ProcessRole = 'server' | 'worker';

interface ProcessOptions {
  logLevel: string;
  /** Defaults to standard output. */
  logFile?: string;
  /** Writes the log asynchronously, as production does. A killed child then loses its last lines. */
  isLogBuffered?: boolean;
  /** Stops the child's clock at this time, until `setTime` moves it. By default the child uses the system's clock. */
  time?: Date;
}

export interface BackendProcess {
  pid: number;
  /** Resolves when the process is ready, and rejects if it exits first. Only a server has a `url`. */
  ready: Promise<{ url?: string }>;
  /** Resolves to a description of the exit. */
  exit: Promise<string>;
  setTime: (time: Date) => void;
  /** Sends SIGKILL and waits for the exit. */
  stop: () => Promise<void>;
}

/** Starts a server or a worker that uses the production adapters against the database and the fakes of `context`. */
export function startProcess(
  { databaseUrl, fakes }: DevContext,
  role: ProcessRole,
  { time, ...logSettings }: ProcessOptions,
): BackendProcess {
  const subprocess = fork(path.join(import.meta.dirname, `${role}-main.ts`), {
    env: {
      ...process.env,
      ...ALLOCATOR_VARIABLES,
      ...COMPILE_CACHE_VARIABLES,
      PGAPPNAME: CHILD_APPLICATION_NAME,
    },
    execArgv: HEAP_OPTIONS,
    serialization: 'advanced',
  });
  const exit = once(subprocess, 'exit').then(([code, signal]) => `a ${role} exited with code=${code} signal=${signal}`);
  const { promise: ready, resolve, reject } = Promise.withResolvers<{ url?: string }>();
  subprocess.once('message', resolve);
  void exit.then((description) => reject(new Error(description)));

  function sendMessage(message: ParentMessage): void {
    // Sending fails only if the child has exited, which `exit` reports.
    subprocess.send(message, () => undefined);
  }
  sendMessage({
    nowMs: time?.getTime(),
    settings: {
      ...logSettings,
      databaseUrl,
      lnd: fakes.lnd.getSettings(),
      bank: fakes.bank.server.clientConfig,
      push: fakes.push.server.clientConfig,
      tax: fakes.tax.server.clientConfig,
    },
  });

  return {
    pid: subprocess.pid as number,
    ready,
    exit,
    setTime: (nextTime) => sendMessage({ nowMs: nextTime.getTime() }),
    async stop() {
      subprocess.kill('SIGKILL');
      await exit;
    },
  };
}
