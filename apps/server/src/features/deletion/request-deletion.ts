import type { Authorization, DeletionRequest } from '@wallet/api';
import { toLocalTime } from '@wallet/domain';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { revokeUserSessions, type Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { cancelNodeInvoices } from '../charges/index.ts';
import { assertWalletsEmpty, listWalletIds } from './deletion-blocker.ts';

const ERASURE_DEADLINE_BUSINESS_DAYS = 20;

/** Counts local weekdays. Holidays count too, which can only make the deadline earlier. */
export function getErasureDeadline(requestedAt: Date): Date {
  const localTime = toLocalTime(requestedAt);
  return addHours(
    requestedAt,
    differenceInHours(addBusinessDays(localTime, ERASURE_DEADLINE_BUSINESS_DAYS), localTime),
  );
}

/** Removes the business's terminals and expires the open invoices. Returns the payment hashes to cancel at the node. */
async function closePaymentRequests(dbTransaction: DbTransaction, walletIds: string[]): Promise<string[]> {
  await dbTransaction
    .updateTable('terminals')
    .set({ status: 'removed' })
    .where('businessId', 'in', dbTransaction.selectFrom('businesses').select('id').where('walletId', 'in', walletIds))
    .where('status', '<>', 'removed')
    .execute();
  const invoices = await dbTransaction
    .updateTable('invoices')
    .set({ status: 'expired' })
    .where('walletId', 'in', walletIds)
    .where('status', '=', 'open')
    .returning('paymentHash')
    .execute();
  return invoices.flatMap((invoice) => invoice.paymentHash ?? []);
}

/** Records the request, stops in-app and Lightning receipts and signs the user out everywhere. */
export async function requestDeletion(
  context: Context,
  session: Session,
  authorization: Authorization,
): Promise<DeletionRequest> {
  await verifyAuthorization(context, session, authorization);
  const { userId } = session;
  const now = context.clock.getNow();

  const paymentHashes = await context.database.transaction().execute(async (dbTransaction) => {
    await dbTransaction.updateTable('users').set({ deletionRequestedAt: now }).where('id', '=', userId).execute();
    const walletIds = await listWalletIds(dbTransaction, userId);
    // A payment locks its invoice before the balances, so the same order here prevents a deadlock.
    const openPaymentHashes = await closePaymentRequests(dbTransaction, walletIds);
    await assertWalletsEmpty(dbTransaction, walletIds);
    await dbTransaction.updateTable('wallets').set({ displayName: null }).where('userId', '=', userId).execute();
    await revokeUserSessions(dbTransaction, userId);
    return openPaymentHashes;
  });
  await cancelNodeInvoices(context, paymentHashes);
  return { dueAt: getErasureDeadline(now).toISOString() };
}
