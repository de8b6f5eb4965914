import type { Page } from '@wallet/api';
import type { PageQuery, PartialInvoice } from '@wallet/api/console';
import { MSAT_PER_SAT } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { type Actor, executeAudited } from '../audit/index.ts';
import { lockInvoice, updateInvoice } from '../invoices/index.ts';
import { creditSettlement } from '../lightning/index.ts';

async function fetchReceivedMsat({ gateways }: Context, paymentHash: string | null): Promise<bigint> {
  const nodeInvoice = paymentHash && (await gateways.lnd.findInvoice(paymentHash));
  if (!nodeInvoice) {
    throw new ApiError('bitcoin_unavailable', `the node has no record of paymentHash=${paymentHash}`);
  }
  return nodeInvoice.receivedMsat;
}

export async function listPartialInvoices(
  context: Context,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<PartialInvoice>> {
  const rows = await context.database
    .selectFrom('invoices')
    .innerJoin('wallets', 'wallets.id', 'invoices.walletId')
    .select(['invoices.id', 'username', 'amountSats', 'paymentHash', 'createdAt'])
    .where('nodeStatus', '=', 'needsReview')
    .where(buildCursorCondition('invoices', 'createdAt', cursor))
    .orderBy('createdAt')
    .orderBy('invoices.id')
    .limit(limit + 1)
    .execute();
  const invoices = await Array.fromAsync(rows, async ({ paymentHash, ...row }) => ({
    ...row,
    receivedSats: Number((await fetchReceivedMsat(context, paymentHash)) / MSAT_PER_SAT),
    createdAt: row.createdAt.toISOString(),
  }));
  return buildPage(invoices, limit);
}

/** Credits what the node kept of a payment to a canceled invoice, once. */
export async function creditPartialInvoice(context: Context, actor: Actor, id: string): Promise<void> {
  const { paymentHash } = await context.database
    .selectFrom('invoices')
    .select('paymentHash')
    .where('id', '=', id)
    .where('rail', '=', 'lightning')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `invoiceId=${id} is not a Lightning invoice`));
  const receivedMsat = await fetchReceivedMsat(context, paymentHash);

  const details = { receivedSats: Number(receivedMsat / MSAT_PER_SAT) };
  await executeAudited(context, actor, { action: 'invoice.credit', targetId: id, details }, async (dbTransaction) => {
    const invoice = await lockInvoice(dbTransaction, id);
    if (invoice.nodeStatus !== 'needsReview') {
      throw new ApiError('case_already_decided', `invoiceId=${id} has nodeStatus=${invoice.nodeStatus}`);
    }
    await creditSettlement(context, dbTransaction, invoice, receivedMsat);
    // A seller must not see a partly paid invoice as paid.
    await updateInvoice(dbTransaction, id, { status: invoice.status });
  });
}
