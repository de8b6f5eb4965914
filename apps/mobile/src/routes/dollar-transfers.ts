import type { Atm, BankAccount, WalletSelector } from '@wallet/api';
import type { DollarTransferType } from '@wallet/domain';

export type TransferTarget = { rail: 'bank'; bankAccount: BankAccount } | { rail: 'atm'; atm: Atm };

export interface DollarTransferDraft extends WalletSelector {
  type: DollarTransferType;
  target: TransferTarget;
  usdCents: number;
}

export type DollarTransferRoutes = {
  DollarMethod: Pick<DollarTransferDraft, 'walletId' | 'type'>;
  DollarAmount: Omit<DollarTransferDraft, 'usdCents'>;
  DollarReview: DollarTransferDraft;
  BankAccounts: WalletSelector;
  BankPicker: WalletSelector;
  LinkBankAccount: WalletSelector & { bankName: string };
  BankTransfer: { transactionId: string; type: DollarTransferType };
  /** Without `type`, the user chooses it at the ATM's screen. */
  Atms: WalletSelector & { type?: DollarTransferType };
  AtmDetail: WalletSelector & { type?: DollarTransferType; atm: Atm };
  CashCode: { cashCodeId: string };
};
