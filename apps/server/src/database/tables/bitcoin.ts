import type { Invoice } from '@wallet/api';
import type { Generated } from 'kysely';

export interface BitcoinTables {
  invoices: {
    id: string;
    walletId: string;
    rail: Invoice['rail'];
    paymentRequest: string;
    paymentHash: string | null;
    address: string | null;
    amountSats: number | null;
    receiveAs: Invoice['receiveAs'];
    note: string;
    status: Invoice['status'];
    nodeStatus: 'open' | 'settled' | 'canceled' | 'needsReview' | null;
    transactionId: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
  roundingEntries: { invoiceId: string | null; transactionId: string | null; amountMsat: number };
  externalSends: { transactionId: string; usedCents: number };
  lightningPayments: {
    transactionId: string;
    paymentHash: string;
    paymentRequest: string;
    hasFixedAmount: boolean;
    expiresAt: Date;
    status: 'pending' | 'succeeded' | 'failed';
    dispatchedAt: Date | null;
    nodePublicKey: string | null;
    previousAttemptId: string | null;
    isAcknowledged: Generated<boolean>;
  };
  onchainDeposits: {
    txid: string;
    outputIndex: number;
    transactionId: string;
    invoiceId: string;
    status: 'pending' | 'credited' | 'dropped' | 'reversed';
    blockHash: string | null;
    blockHeight: number | null;
  };
  onchainWithdrawals: {
    transactionId: string;
    address: string;
    satsPerKw: number;
    targetBlockCount: number;
    status: 'unsigned' | 'signed' | 'confirmed' | 'failed';
    txid: string | null;
    rawTransaction: Buffer | null;
    inputs: Generated<string[]>;
    changeOutpoint: string | null;
    minerFeeSats: Generated<number>;
    signedAt: Date | null;
    signedHeight: number | null;
    bumpedAt: Date | null;
    needsInputRelease: Generated<boolean>;
  };
  feeBumps: { txid: string; feeSats: number };
  chainCursor: { nodePublicKey: string; blockHeight: number };
}
