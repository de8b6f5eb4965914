import type { NotificationData, Recovery } from '@wallet/api';
import type { KycRejectionReason, Language } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    pinVerifier: Buffer | null;
    biometricTokenHash: Buffer | null;
    isCashier: Generated<boolean>;
    terminalId: string | null;
    deviceName: string | null;
    lastUnlockedAt: Date | null;
    createdAt: Date;
    expiresAt: Date;
  };
  signInCodes: { phone: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  rateLimits: { key: string; requestCount: number; expiresAt: Date };
  recoveries: {
    id: Generated<string>;
    sessionId: string | null;
    userId: string | null;
    type: Recovery['type'];
    status: Recovery['status'] | 'completed';
    encryptedIdPhoto: Buffer | null;
    encryptedSelfie: Buffer;
    rejectionReason: KycRejectionReason | null;
    submittedAt: Date;
    decidedAt: Date | null;
  };
  pushTokens: { token: string; sessionId: string; userId: string; language: Language };
  notifications: {
    id: Generated<number>;
    sessionId: string;
    type: NotificationData['type'];
    itemId: string | null;
    ticketId: string | null;
    attemptCount: Generated<number>;
    dueAt: Generated<Date>;
  };
}
