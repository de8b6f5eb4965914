import type { Recipient, RecipientLookupRequest } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { toRecipient } from '../wallets/index.ts';
import { getRecipient } from './parties.ts';
import { requireDestination } from './require-destination.ts';

/** Prevents one user from mapping the country's phone numbers to names. */
export const LOOKUP_LIMIT: RateLimit = { name: 'recipientLookup', maxRequestCount: 100, windowSeconds: 3600 };

export async function lookUpRecipient(
  context: Context,
  session: Session,
  request: RecipientLookupRequest,
): Promise<Recipient> {
  const { database } = context;
  const walletId = await selectApprovedWallet(database, session, request);
  const destination = await requireDestination(context, request.destination);
  if (destination.type !== 'phone' && destination.type !== 'username') {
    throw new ApiError('recipient_not_found', `a destination of type=${destination.type} names no recipient`);
  }
  await enforceRateLimit(context, LOOKUP_LIMIT, session.userId);

  const recipient = await getRecipient(database, walletId, destination);
  const earlierPayment = await database
    .selectFrom('transactions')
    .select('walletId')
    .where('walletId', '=', walletId)
    .where('counterpartyWalletId', '=', recipient.walletId)
    .where('type', '=', 'send')
    .limit(1)
    .executeTakeFirst();
  return toRecipient(recipient, { isFirstPayment: !earlierPayment });
}
