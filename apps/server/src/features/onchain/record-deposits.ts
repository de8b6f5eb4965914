import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { ChainOutput, ChainTransaction } from '../../gateways/lnd/chain.ts';
import { processEach } from '../../jobs/process-each.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { completeDeposit, recordPendingDeposit, reopenDeposit } from '../../ledger/record-deposit.ts';
import { closeReversal } from '../../ledger/reverse-deposit.ts';
import { updateRailDetails } from '../../ledger/transactions.ts';
import { convertReceipt } from '../conversions/index.ts';
import { buildReceiptRow, getReceiveCurrency, type InvoiceRow, lockInvoice, updateInvoice } from '../invoices/index.ts';
import type { ChainSnapshot } from './chain-snapshot.ts';
import { isDropped } from './close-lost-deposits.ts';
import {
  getReportedConfirmationCount,
  getRequiredConfirmationCount,
  hasRequiredConfirmations,
} from './confirmations.ts';

/** An output that pays a user's deposit address. */
interface Receipt {
  transaction: ChainTransaction;
  output: ChainOutput;
  invoice: InvoiceRow;
}

async function listReceipts(database: Database, transactions: ChainTransaction[]): Promise<Receipt[]> {
  const ownOutputs = transactions.flatMap((transaction) =>
    transaction.outputs
      .filter((output) => output.isOwnAddress && output.amountSats > 0)
      .map((output) => ({ transaction, output })),
  );
  const invoices = await database
    .selectFrom('invoices')
    .selectAll()
    .where('address', '=', sql<string>`any(${ownOutputs.map(({ output }) => output.address)})`)
    .execute();
  const invoicesByAddress = new Map(invoices.map((invoice) => [invoice.address, invoice]));
  return ownOutputs.flatMap(({ transaction, output }) => {
    const invoice = invoicesByAddress.get(output.address);
    return invoice ? [{ transaction, output, invoice }] : [];
  });
}

/** Omits the receipts whose block and confirmation count are already recorded, which between blocks is nearly all. */
async function filterChangedReceipts(database: Database, receipts: Receipt[]): Promise<Receipt[]> {
  const deposits = await database
    .selectFrom('onchainDeposits')
    .innerJoin('transactions', 'transactions.id', 'onchainDeposits.transactionId')
    .select(['txid', 'outputIndex', 'blockHash', 'confirmationCount'])
    .where('txid', '=', sql<string>`any(${receipts.map(({ transaction }) => transaction.txid)})`)
    .execute();
  const depositsByOutpoint = new Map(deposits.map((deposit) => [`${deposit.txid}:${deposit.outputIndex}`, deposit]));
  return receipts.filter(({ transaction, output }) => {
    const deposit = depositsByOutpoint.get(`${transaction.txid}:${output.index}`);
    return (
      deposit?.blockHash !== transaction.blockHash ||
      deposit.confirmationCount !== getReportedConfirmationCount(transaction)
    );
  });
}

async function findOrCreateDeposit(
  dbTransaction: DbTransaction,
  { transaction, output, invoice }: Receipt,
  now: Date,
): Promise<Tables['onchainDeposits']> {
  const outpoint = { txid: transaction.txid, outputIndex: output.index };
  const deposit = await dbTransaction
    .selectFrom('onchainDeposits')
    .selectAll()
    .where((builder) => builder.and(outpoint))
    .executeTakeFirst();
  if (deposit) {
    return deposit;
  }
  const { id: transactionId } = await recordPendingDeposit(dbTransaction, {
    ...(await buildReceiptRow(dbTransaction, invoice, { currency: 'BTC', amount: output.amountSats }, now)),
    externalRef: transaction.txid,
    requiredConfirmationCount: getRequiredConfirmationCount(transaction),
  });
  return dbTransaction
    .insertInto('onchainDeposits')
    .values({ ...outpoint, transactionId, invoiceId: invoice.id, status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A reversed deposit is credited as it was the first time, which is what its reversal debited. */
async function creditDeposit(
  context: Context,
  dbTransaction: DbTransaction,
  { output, invoice }: Receipt,
  { transactionId, isReversed }: { transactionId: string; isReversed: boolean },
): Promise<void> {
  const { walletId } = invoice;
  const now = context.clock.getNow();
  const isConverted = !isReversed && (await getReceiveCurrency(dbTransaction, invoice)) === 'USD';
  await completeDeposit(dbTransaction, {
    transactionId,
    clearingAccount: getSystemAccount('node', 'BTC'),
    conversion: isConverted
      ? await convertReceipt(context, dbTransaction, walletId, output.amountSats, now)
      : undefined,
    completedAt: now,
  });
  if (isReversed) {
    await closeReversal(dbTransaction, { transactionId, walletId, closedAt: now });
  }
}

async function recordReceipt(context: Context, dbTransaction: DbTransaction, receipt: Receipt): Promise<void> {
  const now = context.clock.getNow();
  const { transaction, invoice } = receipt;
  const { blockHash, blockHeight } = transaction;
  await lockInvoice(dbTransaction, invoice.id);
  const { transactionId, status } = await findOrCreateDeposit(dbTransaction, receipt, now);
  if (status === 'credited' && blockHash === null) {
    // A concurrent scan with a newer snapshot has credited it.
    return;
  }

  if (status === 'dropped') {
    await reopenDeposit(dbTransaction, transactionId, now);
  }
  const unfinishedStatus = status === 'dropped' ? 'pending' : status;
  const isFinal = hasRequiredConfirmations(transaction);
  await dbTransaction
    .updateTable('onchainDeposits')
    .set({ blockHash, blockHeight, status: isFinal ? 'credited' : unfinishedStatus })
    .where('transactionId', '=', transactionId)
    .execute();
  const confirmationCount = getReportedConfirmationCount(transaction);
  await updateRailDetails(dbTransaction, transactionId, { confirmationCount }, now);
  if (status === 'credited') {
    return;
  }

  await updateInvoice(dbTransaction, invoice.id, { transactionId, status: isFinal ? 'paid' : undefined });
  if (isFinal) {
    await creditDeposit(context, dbTransaction, receipt, { transactionId, isReversed: status === 'reversed' });
  }
}

/** Records each output to a deposit address once, by outpoint, and credits it when it has enough confirmations. */
export async function recordDeposits(context: Context, snapshot: ChainSnapshot): Promise<void> {
  const { database, clock } = context;
  const transactions = snapshot.transactions.filter((transaction) => !isDropped(snapshot, transaction, clock.getNow()));
  const receipts = await filterChangedReceipts(database, await listReceipts(database, transactions));
  await processEach(receipts, (receipt) =>
    database.transaction().execute((dbTransaction) => recordReceipt(context, dbTransaction, receipt)),
  );
}
