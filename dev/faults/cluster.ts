import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import type { DevContext } from '../dev-context.ts';
import {
  type BackendProcess,
  CHILD_APPLICATION_NAME,
  type ProcessRole,
  startProcess,
} from '../processes/start-process.ts';

/** A start fails if its database connection is terminated. A process supervisor would try again. */
const MAX_START_ATTEMPT_COUNT = 4;

export type ReplicaIndex = 0 | 1;

interface Replica extends BackendProcess {
  isReady: boolean;
  url?: string;
}

/** Two server processes and two worker processes. An exit that the cluster did not cause aborts the simulation. */
export class Cluster {
  /** All processes append to it. */
  readonly logFile: string;
  readonly #replicas = new Map<`${ProcessRole}${ReplicaIndex}`, Replica>();
  readonly #events = new EventEmitter().setMaxListeners(0);
  readonly #context: DevContext;
  readonly #abortController: AbortController;

  constructor(context: DevContext, logFile: string, abortController: AbortController) {
    this.logFile = logFile;
    this.#context = context;
    this.#abortController = abortController;
    for (const role of ['server', 'worker'] as const) {
      this.#startReplica(role, 0);
      this.#startReplica(role, 1);
    }
  }

  async waitUntilReady(): Promise<void> {
    await this.#waitForValue(() => this.#replicas.values().every((replica) => replica.isReady));
  }

  /** Returns the URL of a server that is ready, preferably that of `replicaIndex`, as a load balancer would. */
  getServerUrl(replicaIndex: ReplicaIndex): Promise<string> {
    const findUrl = (index: ReplicaIndex): string | undefined => this.#replicas.get(`server${index}`)?.url;
    return this.#waitForValue(() => findUrl(replicaIndex) ?? findUrl(0) ?? findUrl(1));
  }

  /** Sends SIGKILL to a process as soon as it is ready, and starts its replacement. */
  async killProcess(role: ProcessRole, replicaIndex: ReplicaIndex): Promise<void> {
    const readyReplica = await this.#waitForValue(() => {
      const replica = this.#replicas.get(`${role}${replicaIndex}`);
      return replica?.isReady && replica;
    });
    const exit = readyReplica.stop();
    this.#startReplica(role, replicaIndex);
    await exit;
  }

  broadcastTime(): void {
    this.#replicas.forEach((replica) => replica.setTime(this.#context.clock.getNow()));
  }

  /** Terminates the connections of the cluster's processes, and none to any other database. */
  async terminateConnections(): Promise<void> {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${CHILD_APPLICATION_NAME}
    `.execute(this.#context.database);
  }

  async stop(): Promise<void> {
    this.#abortController.abort();
    await Promise.all(this.#replicas.values().map((replica) => replica.stop()));
    await this.terminateConnections();
  }

  async #waitForValue<Value>(findValue: () => Value | false | undefined): Promise<Value> {
    const { signal } = this.#abortController;
    signal.throwIfAborted();
    let value = findValue();
    while (!value) {
      await once(this.#events, 'ready', { signal });
      value = findValue();
    }
    return value;
  }

  #startReplica(role: ProcessRole, replicaIndex: ReplicaIndex, attemptCount = 1): void {
    if (this.#abortController.signal.aborted) {
      return;
    }
    const options = {
      logLevel: process.env.LOG_LEVEL ?? 'error',
      logFile: this.logFile,
      time: this.#context.clock.getNow(),
    };
    const replica: Replica = { ...startProcess(this.#context, role, options), isReady: false };
    this.#replicas.set(`${role}${replicaIndex}`, replica);

    replica.ready
      .then(({ url }) => {
        Object.assign(replica, { isReady: true, url });
        this.#events.emit('ready');
      })
      // The exit handler below restarts the process or aborts.
      .catch(() => undefined);
    void replica.exit.then((description) => {
      if (!replica.isReady && attemptCount < MAX_START_ATTEMPT_COUNT) {
        this.#startReplica(role, replicaIndex, attemptCount + 1);
      } else if (this.#replicas.get(`${role}${replicaIndex}`) === replica) {
        this.#abortController.abort(new Error(description));
      }
    });
  }
}
