import { sql } from 'kysely';
import type { Context } from '../../context.ts';

/** About one day. */
const SEARCHED_BLOCK_COUNT = 144;
const MAX_LISTED_CAUSE_COUNT = 10;
const GENERAL_CAUSES = 'Look for an unrecorded funding, channel fees, routing income or a payment made at the node.';

async function listUnknownTxids({ database, gateways: { lnd } }: Context): Promise<string[]> {
  const { blockHeight } = await lnd.requireSyncedNode();
  const transactions = await lnd.listChainTransactions(Math.max(0, blockHeight - SEARCHED_BLOCK_COUNT));
  const { rows } = await sql<{ txid: string }>`
    select txid from unnest(${transactions.map(({ txid }) => txid)}::text[]) as chain (txid)
    where not exists (select from onchain_deposits where txid = chain.txid)
      and not exists (select from onchain_withdrawals where txid = chain.txid)
      and not exists (select from fee_bumps where txid = chain.txid)
    limit ${MAX_LISTED_CAUSE_COUNT}
  `.execute(database);
  return rows.map(({ txid }) => txid);
}

/** Names the records that can explain a difference in the node's balance. */
export async function describeNodeDifference(context: Context): Promise<string> {
  const txids = await listUnknownTxids(context);
  const invoices = await context.database
    .selectFrom('invoices')
    .select('paymentHash')
    .where('nodeStatus', '=', 'needsReview')
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_CAUSE_COUNT)
    .execute();

  const sentences = ['The node’s balance differs from the ledger.', GENERAL_CAUSES];
  if (txids.length > 0) {
    sentences.push(`Recent on-chain transactions of no user: ${txids.join(', ')}.`);
  }
  if (invoices.length > 0) {
    sentences.push(`Partly paid invoices: ${invoices.map(({ paymentHash }) => paymentHash).join(', ')}.`);
  }
  return sentences.join(' ');
}
