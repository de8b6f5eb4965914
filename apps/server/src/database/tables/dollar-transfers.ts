import type { AtmSite, ErrorCode } from '@wallet/api';
import type { BankAccountType, CashCodeStatus, DollarTransferType } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface DollarTransferTables {
  withdrawals: { transactionId: string; limitKey: string; periodStart: Date };
  bankAccounts: {
    id: Generated<string>;
    userId: string;
    walletId: string;
    bankName: string;
    accountType: BankAccountType;
    maskedAccountNumber: string;
    accountNumberHash: Buffer;
    encryptedAccountNumber: Buffer;
    createdAt: Date;
    removedAt: Date | null;
  };
  bankTransfers: { id: string; bankAccountId: string; type: DollarTransferType; usdCents: number };
  atms: AtmSite & {
    id: Generated<string>;
    credentialHash: Buffer | null;
    cashAvailable: Generated<boolean>;
    lastHeartbeatAt: Date | null;
  };
  refusedAtmReports: {
    id: Generated<string>;
    atmId: string;
    claimId: string;
    usdCents: number;
    errorCode: ErrorCode;
    receivedAt: Date;
    closedAt: Date | null;
  };
  cashCodes: {
    id: string;
    userId: string;
    atmId: string;
    type: DollarTransferType;
    usdCents: number;
    status: CashCodeStatus;
    codeHash: Buffer;
    encryptedCode: Buffer | null;
    expiresAt: Date;
    claimId: string | null;
    claimedAt: Date | null;
    reportedCents: number | null;
  };
}
