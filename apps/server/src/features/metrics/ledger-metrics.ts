import { CURRENCIES, PAUSABLE_FEATURES, RAILS } from '@wallet/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';
import { Gauge, Registry } from 'prom-client';
import { listPauses } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { findRate } from '../rates/index.ts';
import { findLatestReconciliation } from '../reconciliation/index.ts';

// Every query reads only open or latest rows through an index, so a scrape does not slow as history grows.

interface Sample {
  labels?: Record<string, string>;
  value: number;
}

function addGauge(registry: Registry, name: string, help: string, samples: Sample[]): void {
  const gauge = new Gauge({ name, help, labelNames: Object.keys(samples[0]?.labels ?? {}), registers: [registry] });
  for (const { labels = {}, value } of samples) {
    gauge.set(labels, value);
  }
}

async function addPaymentMetrics(registry: Registry, { database, clock }: Context): Promise<void> {
  const now = clock.getNow();
  const rows = await database
    .selectFrom('transactions')
    .select((builder) => ['rail', builder.fn.min('createdAt').as('createdAt')])
    .where('status', '=', 'pending')
    .groupBy('rail')
    .execute();
  const ages = RAILS.map((rail) => ({
    labels: { rail },
    value: differenceInSeconds(now, rows.find((row) => row.rail === rail)?.createdAt ?? now),
  }));
  addGauge(registry, 'wallet_oldest_pending_payment_age_seconds', '0 if the rail has no pending payment', ages);

  const { dueAt } = await database
    .selectFrom('pendingPayments')
    .select((builder) => builder.fn.min<Date | null>('leaseExpiresAt').as('dueAt'))
    .executeTakeFirstOrThrow();
  addGauge(
    registry,
    'wallet_payment_attempt_delay_seconds',
    'How long the oldest due attempt has waited for a worker',
    [{ value: Math.max(0, differenceInSeconds(now, dueAt ?? now)) }],
  );
}

async function addRateMetrics(registry: Registry, { database, clock }: Context): Promise<void> {
  const now = clock.getNow();
  const rate = await findRate(database, now);
  addGauge(registry, 'wallet_rate_age_seconds', 'Age of the last applied price; infinite before the first', [
    { value: rate ? differenceInSeconds(now, rate.createdAt) : Infinity },
  ]);
  addGauge(registry, 'wallet_rate_stale', '1 while no conversion can use the rate', [
    { value: Number(rate?.isStale ?? true) },
  ]);
}

async function addReconciliationMetrics(registry: Registry, { database, clock }: Context): Promise<void> {
  const reconciliation = await findLatestReconciliation(database);
  addGauge(registry, 'wallet_reconciliation_age_seconds', 'Age of the latest run; infinite before the first', [
    { value: reconciliation ? differenceInSeconds(clock.getNow(), reconciliation.finishedAt) : Infinity },
  ]);

  const results = reconciliation?.sources ?? [];
  const outages = results.map(({ source, status }) => ({
    labels: { source },
    value: Number(status === 'unreachable'),
  }));
  addGauge(registry, 'wallet_reconciliation_unreachable', '1 if the latest run could not read the source', outages);

  const comparisons = results.filter((result) => result.status !== 'unreachable');
  const amounts = comparisons.map(({ source, currency, differenceAmount }) => ({
    labels: { source, currency },
    value: differenceAmount,
  }));
  addGauge(registry, 'wallet_reconciliation_difference', 'The source minus the ledger, in cents or sats', amounts);
  const counts = comparisons.map(({ source, differenceCount }) => ({ labels: { source }, value: differenceCount }));
  addGauge(
    registry,
    'wallet_reconciliation_unmatched_items',
    'The number of differences, which can offset each other',
    counts,
  );
}

async function addDebtMetrics(registry: Registry, { database }: Context): Promise<void> {
  const rows = await database
    .selectFrom('receivables')
    .select(['currency', sql<number>`sum(amount)::bigint`.as('owedAmount')])
    .groupBy('currency')
    .execute();
  const samples = CURRENCIES.map((currency) => ({
    labels: { currency },
    value: rows.find((row) => row.currency === currency)?.owedAmount ?? 0,
  }));
  addGauge(registry, 'wallet_user_debt', 'What wallets owe after reversals and corrections, in cents or sats', samples);
}

async function addPauseMetrics(registry: Registry, { database }: Context): Promise<void> {
  const pausedFeatures = (await listPauses(database)).map((pause) => pause.feature);
  const samples = PAUSABLE_FEATURES.map((feature) => ({
    labels: { feature },
    value: Number(pausedFeatures.includes(feature)),
  }));
  addGauge(registry, 'wallet_feature_paused', '1 while the feature is paused', samples);
}

/** Reads the metrics that all processes share. During a database outage, they are absent instead of out of date. */
export async function readLedgerMetrics(context: Context): Promise<Registry> {
  const registry = new Registry();
  let isDatabaseUp = true;
  try {
    await addPaymentMetrics(registry, context);
    await addRateMetrics(registry, context);
    await addReconciliationMetrics(registry, context);
    await addDebtMetrics(registry, context);
    await addPauseMetrics(registry, context);
  } catch (error) {
    context.logger.warn({ err: error }, 'reading the ledger metrics failed');
    isDatabaseUp = false;
  }
  addGauge(registry, 'wallet_database_up', '1 if this scrape could read the database', [
    { value: Number(isDatabaseUp) },
  ]);
  return registry;
}
