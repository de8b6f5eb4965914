import type { TransactionType } from './transaction.ts';

/** A dollar transfer moves dollars between a wallet and a bank account or an ATM. */
export const DOLLAR_TRANSFER_TYPES = ['deposit', 'withdraw'] as const;
export type DollarTransferType = (typeof DOLLAR_TRANSFER_TYPES)[number];

export type DollarRail = 'bank' | 'atm';

export const DOLLAR_TRANSACTION_TYPES: Record<DollarRail, Record<DollarTransferType, TransactionType>> = {
  bank: { deposit: 'bankIn', withdraw: 'bankOut' },
  atm: { deposit: 'atmIn', withdraw: 'atmOut' },
};

/** The most that one user withdraws in one local calendar day, through banks and ATMs together. */
export const DAILY_WITHDRAWAL_LIMIT_CENTS = 100_000;
