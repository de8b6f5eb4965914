import type { Resolution } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { voidUnusedId } from '../../ledger/idempotency.ts';
import { findOwnTransaction } from './get-transaction.ts';

/** Decides the outcome of a request whose response was lost: its transaction exists, or it can never be executed. */
export async function resolveTransaction(
  context: Context,
  session: Session,
  transactionId: string,
): Promise<Resolution> {
  const callerId = await voidUnusedId(context, transactionId, session.userId);
  const transaction = await findOwnTransaction(context, session, transactionId);
  if (!transaction && callerId !== session.userId) {
    throw new ApiError('not_found', `transactionId=${transactionId} belongs to another caller`);
  }
  return { transaction };
}
