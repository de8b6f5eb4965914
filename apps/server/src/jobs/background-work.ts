import type { Context } from '../context.ts';
import type { PaymentProcessor } from './pending-payments.ts';

type Task = (context: Context) => Promise<void>;

/** What a feature needs from the worker. Every worker runs all of it, so each part must tolerate concurrent runs. */
export interface BackgroundWork {
  paymentProcessors?: PaymentProcessor[];
  /** Each runs `intervalMs` after its previous run has ended. */
  scans?: { intervalMs: number; runScan: Task }[];
  /** Run once a minute. Use cases also check each expiry themselves. */
  expiryTasks?: Task[];
  /** Each starts a long-lived listener and returns the function that stops it. */
  subscriptions?: ((context: Context) => () => Promise<void>)[];
}
