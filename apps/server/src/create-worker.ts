import { deleteExpiredSessions } from './auth/sessions.ts';
import type { Context } from './context.ts';
import { CASH_CODE_WORK } from './features/atms/index.ts';
import { BANK_TRANSFER_PROCESSOR } from './features/banks/index.ts';
import { CHARGE_WORK } from './features/charges/index.ts';
import { expireQuotes } from './features/conversions/index.ts';
import { purgeExpiredRecords } from './features/deletion/index.ts';
import { INVOICE_WORK } from './features/invoices/index.ts';
import { deleteAbandonedKycDrafts } from './features/kyc/index.ts';
import { LIGHTNING_WORK } from './features/lightning/index.ts';
import { NOTIFICATION_WORK } from './features/notifications/index.ts';
import { ONCHAIN_WORK } from './features/onchain/index.ts';
import { detectRestore } from './features/pauses/index.ts';
import { runReconciliation } from './features/reconciliation/index.ts';
import { deleteAbandonedRecoveries } from './features/recovery/index.ts';
import { deleteExpiredSignInCodes } from './features/sign-in/index.ts';
import { TAX_PAYMENT_PROCESSOR } from './features/taxes/index.ts';
import { collectDebts } from './features/user-support/index.ts';
import { deleteExpiredRateLimits } from './http/rate-limit.ts';
import type { BackgroundWork } from './jobs/background-work.ts';
import { type JobRunner, startJobRunner } from './jobs/job-runner.ts';
import {
  enqueueDuePayments,
  listDuePaymentIds,
  PAYMENT_TASK_NAME,
  type PaymentAttempt,
  runPaymentAttempt,
} from './jobs/pending-payments.ts';
import { startInterval } from './jobs/start-interval.ts';
import { repayOverdrafts } from './ledger/repay-overdrafts.ts';

const WORKER_CONCURRENCY = 8;
const PAYMENT_SCAN_INTERVAL_MS = 1000;
/** graphile-worker enqueues each occurrence once, however many workers run. */
const CRONTAB = `
* * * * * runExpiry ?max=1
*/5 * * * * runReconciliation ?max=1
`;

const BACKGROUND_WORK: BackgroundWork[] = [
  {
    expiryTasks: [
      expireQuotes,
      deleteExpiredSignInCodes,
      deleteExpiredSessions,
      deleteAbandonedKycDrafts,
      deleteAbandonedRecoveries,
      deleteExpiredRateLimits,
      purgeExpiredRecords,
      repayOverdrafts,
      collectDebts,
    ],
  },
  { paymentProcessors: [BANK_TRANSFER_PROCESSOR, TAX_PAYMENT_PROCESSOR] },
  CASH_CODE_WORK,
  CHARGE_WORK,
  INVOICE_WORK,
  LIGHTNING_WORK,
  ONCHAIN_WORK,
  NOTIFICATION_WORK,
];

const PAYMENT_PROCESSORS = BACKGROUND_WORK.flatMap((work) => work.paymentProcessors ?? []);
const SCANS = BACKGROUND_WORK.flatMap((work) => work.scans ?? []);
const EXPIRY_TASKS = BACKGROUND_WORK.flatMap((work) => work.expiryTasks ?? []);
const SUBSCRIPTIONS = BACKGROUND_WORK.flatMap((work) => work.subscriptions ?? []);

/** Runs `tasks` in order. A failure, such as an outage of one rail, is logged and does not stop the others. */
async function runTasks(context: Context, tasks: typeof EXPIRY_TASKS): Promise<void> {
  for (const task of tasks) {
    await task(context).catch((error: unknown) => context.logger.error({ err: error }, `task=${task.name} failed`));
  }
}

/** Does, once and in this process, everything that a running worker would do by now, except reconciliation. */
export async function runDueWork(context: Context): Promise<void> {
  await detectRestore(context, { isStartup: false });
  for (const transactionId of await listDuePaymentIds(context)) {
    await runPaymentAttempt(context, PAYMENT_PROCESSORS, transactionId);
  }
  await runTasks(context, [...SCANS.map((scan) => scan.runScan), ...EXPIRY_TASKS]);
}

/** A worker outlives a database outage, and every lease and expiry in a backup is overdue, so the check comes first. */
async function runAfterRestoreCheck(context: Context, runTask: (context: Context) => Promise<void>): Promise<void> {
  await detectRestore(context, { isStartup: false });
  await runTask(context);
}

/** Starts the background worker. Any number can share one database. Start it before the API, because it detects a restore. */
export async function createWorker(context: Context): Promise<JobRunner> {
  await detectRestore(context, { isStartup: true });
  const runner = await startJobRunner(context, {
    concurrency: WORKER_CONCURRENCY,
    taskList: {
      runExpiry: () => runTasks(context, EXPIRY_TASKS),
      runReconciliation: async () => {
        await runReconciliation(context);
      },
      [PAYMENT_TASK_NAME]: (payload) =>
        runAfterRestoreCheck(context, () =>
          runPaymentAttempt(context, PAYMENT_PROCESSORS, (payload as PaymentAttempt).transactionId),
        ),
    },
    crontab: CRONTAB,
  });
  const stopFunctions = [
    startInterval(() => enqueueDuePayments(context), PAYMENT_SCAN_INTERVAL_MS, context.logger),
    ...SCANS.map(({ runScan, intervalMs }) =>
      startInterval(() => runAfterRestoreCheck(context, runScan), intervalMs, context.logger),
    ),
    ...SUBSCRIPTIONS.map((startSubscription) => startSubscription(context)),
  ];

  return {
    addJob: runner.addJob,
    events: runner.events,
    async stop() {
      await Promise.all([runner.stop(), ...stopFunctions.map((stopTask) => stopTask())]);
    },
  };
}
