import type { ConsoleClient, Reconciliation } from '@wallet/api/console';

export async function fetchLatestReconciliation(api: ConsoleClient): Promise<Reconciliation | null> {
  const [summary] = (await api.listReconciliations({ limit: 1 })).items;
  return summary ? api.getReconciliation(summary.id) : null;
}
