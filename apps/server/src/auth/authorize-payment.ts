import type { PaymentRequest } from '@wallet/api';
import type { Context } from '../context.ts';
import type { Session } from './sessions.ts';
import { verifyAuthorization } from './verify-authorization.ts';
import { selectApprovedWallet } from './wallet-access.ts';

/** The check that precedes every debit: KYC status, wallet ownership, lockout and PIN. Returns the wallet's id. */
export async function authorizePayment(context: Context, session: Session, request: PaymentRequest): Promise<string> {
  const walletId = await selectApprovedWallet(context.database, session, request);
  await verifyAuthorization(context, session, request.authorization);
  return walletId;
}
