import type { TransferRequest } from '@wallet/api';
import type { BitcoinDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { IdempotentOperation } from '../../ledger/idempotency.ts';
import type { NewTransaction } from '../../ledger/transactions.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { sanitizeDescription } from './sanitize-description.ts';

/** A transfer that `authorizePayment` has approved for `walletId`. */
export interface TransferOperation extends IdempotentOperation<TransferRequest> {
  walletId: string;
}

export type SendRow = Omit<NewTransaction, 'status'>;

/** Builds the payer's history row for a payment of `amount` sats to `destination`. */
export async function buildSendRow(
  { database, clock }: Context,
  { walletId, request }: TransferOperation,
  destination: BitcoinDestination,
  amount: number,
): Promise<SendRow> {
  const createdAt = clock.getNow();
  return {
    id: request.id,
    walletId,
    type: 'send',
    currency: 'BTC',
    amount,
    ...(destination.type === 'onchain'
      ? { rail: 'onchain', counterparty: destination.address }
      : { rail: 'lightning' }),
    note: request.note || sanitizeDescription(destination.description),
    centsPerBtc: await findFreshCentsPerBtc(database, createdAt),
    createdAt,
  };
}
