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
  const assetsSats = await gateways.lnd.getAssetsSats();
  if (assetsSats < liabilitiesSats) {
    logger.error({ alert: 'nodeShortfall', assetsSats, liabilitiesSats }, 'assetsSats is below liabilitiesSats');
  }
}
