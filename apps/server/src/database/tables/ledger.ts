import type { ErrorCode } from '@wallet/api';
import type { Currency, Rail, TransactionStatus, TransactionType } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface LedgerTables {
  accounts: { id: string; walletId: string | null; kind: string; currency: Currency; balance: number | null };
  journalEntries: { id: string; operationId: string; kind: string; createdAt: Date };
  postings: { entryId: string; accountId: string; currency: Currency; amount: number };
  idempotencyRecords: { id: string; callerId: string; fingerprint: Buffer | null; createdAt: Date };
  transactions: {
    id: string;
    sequenceNumber: Generated<number>;
    walletId: string;
    type: TransactionType;
    currency: Currency;
    amount: number;
    feeAmount: Generated<number>;
    outputAmount: number | null;
    counterAmount: number | null;
    returnedSats: number | null;
    unconvertedReason: ErrorCode | null;
    rail: Rail;
    status: TransactionStatus;
    counterparty: Generated<string>;
    counterpartyWalletId: string | null;
    counterpartyUsername: string | null;
    note: Generated<string>;
    centsPerBtc: number | null;
    externalRef: string | null;
    preimage: string | null;
    confirmationCount: number | null;
    requiredConfirmationCount: number | null;
    failureReason: ErrorCode | null;
    createdAt: Date;
    updatedAt: Date;
  };
  reservations: {
    transactionId: string;
    walletId: string;
    currency: Currency;
    amount: number;
    escrowAmount: number | null;
    status: 'open' | 'settled' | 'released';
  };
  pendingPayments: {
    transactionId: string;
    processorName: string;
    attemptCount: Generated<number>;
    leaseExpiresAt: Date;
  };
  receivables: { transactionId: string; walletId: string; currency: Currency; amount: number };
  walletFreezes: {
    walletId: string;
    operationId: string;
    operatorId: string | null;
    reason: string | null;
    createdAt: Date;
  };
  limitUsage: { key: string; periodStart: Date; usedCents: number };
}
