import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { requireAmount } from '../../ledger/payment-amount.ts';
import { lookUpRecipient } from './look-up-recipient.ts';

/** Returns what Review shows. It moves and reserves nothing. */
export async function previewTransfer(
  context: Context,
  session: Session,
  request: TransferPreviewRequest,
): Promise<TransferPreview> {
  const recipient = await lookUpRecipient(context, session, request);
  return { rail: 'internal', amount: requireAmount(request.amount), feeAmount: 0, recipient };
}
