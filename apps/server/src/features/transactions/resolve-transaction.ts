import type { Resolution } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { voidUnusedId } from '../../ledger/idempotency.ts';
import { findOwnTransaction } from './get-transaction.ts';

/** Voiding an id writes a row that is never deleted. */
const RESOLUTION_LIMIT: RateLimit = { name: 'transactionResolution', maxRequestCount: 300, windowSeconds: 3600 };

/** Decides the outcome of a request whose response was lost: its transaction exists, or it can never be executed. */
export async function resolveTransaction(
  context: Context,
  session: Session,
  transactionId: string,
): Promise<Resolution> {
  await selectApprovedWallet(context.database, session, {});
  await enforceRateLimit(context, RESOLUTION_LIMIT, session.userId);

  const callerId = await voidUnusedId(context, transactionId, session.userId);
  const transaction = await findOwnTransaction(context, session, transactionId);
  if (!transaction && callerId !== session.userId) {
    throw new ApiError('not_found', `transactionId=${transactionId} belongs to another caller`);
  }
  return { transaction };
}
