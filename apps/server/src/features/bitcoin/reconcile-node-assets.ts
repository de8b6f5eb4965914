import { sql } from 'kysely';
import type { Context } from '../../context.ts';

/** Logs an alert if the node owns fewer sats than the ledger owes to users and the treasury. */
export async function reconcileNodeAssets({ database, gateways, logger }: Context): Promise<void> {
  // Reserved sats are excluded, because they may have left the node already.
  const { liabilitiesSats } = await database
    .selectFrom('accounts')
    .select(sql<number>`sum(balance)::bigint`.as('liabilitiesSats'))
    .where('currency', '=', 'BTC')
    .where('kind', 'in', ['available', 'treasury'])
    .executeTakeFirstOrThrow();
  // The node already counts pending deposits, which the ledger does not owe yet.
  const { pendingSats } = await database
    .selectFrom('onchainDeposits')
    .innerJoin('transactions', 'transactions.id', 'onchainDeposits.transactionId')
    .select(sql<number>`coalesce(sum(amount), 0)::bigint`.as('pendingSats'))
    .where('onchainDeposits.status', '=', 'pending')
    .executeTakeFirstOrThrow();
  const assetsSats = (await gateways.lnd.getAssetsSats()) - pendingSats;
  if (assetsSats < liabilitiesSats) {
    logger.error({ alert: 'nodeShortfall', assetsSats, liabilitiesSats }, 'assetsSats is below liabilitiesSats');
  }
}
