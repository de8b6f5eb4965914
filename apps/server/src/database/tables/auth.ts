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
    createdAt: Date;
    expiresAt: Date;
  };
  signInCodes: { phone: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  rateLimits: { key: string; requestCount: number; expiresAt: Date };
}
