import type { Currency, KycRejectionReason, KycStatus } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    phone: string;
    fullName: string | null;
    kycStatus: Generated<KycStatus>;
    kycRejectionReason: KycRejectionReason | null;
    nationalIdHash: Buffer | null;
    pinHash: string | null;
    pinFailureCount: Generated<number>;
    pinLockedUntil: Date | null;
    unlockFailureCount: Generated<number>;
    unlockLockedUntil: Date | null;
    paymentsBlockedUntil: Date | null;
    deletionRequestedAt: Date | null;
    erasedAt: Date | null;
    purgedAt: Date | null;
    createdAt: Date;
  };
  wallets: {
    id: Generated<string>;
    ownerType: 'user' | 'business';
    ownerId: string;
    userId: string;
    username: string;
    displayName: string | null;
    receiveAs: Generated<Currency>;
  };
  usernames: { username: string; walletId: string };
}
