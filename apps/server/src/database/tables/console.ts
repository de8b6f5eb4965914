import type { AuditAction, AuditEvent, ManualResolution, Operator, OperatorRole } from '@wallet/api/console';
import type { BusinessRejectionReason } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface ConsoleTables {
  operators: {
    id: Generated<string>;
    email: string;
    fullName: string;
    role: OperatorRole;
    status: Operator['status'];
    sponsorId: string | null;
    passwordHash: string | null;
    encryptedTotpSecret: Buffer | null;
    lastTotpStep: Generated<number>;
    activationTokenHash: Buffer | null;
    activationExpiresAt: Date | null;
    failureCount: Generated<number>;
    lockedUntil: Date | null;
    lastSignInAt: Date | null;
    createdAt: Date;
  };
  operatorSessions: { id: Generated<string>; operatorId: string; tokenHash: Buffer; createdAt: Date; expiresAt: Date };
  auditEvents: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    action: AuditAction;
    operatorId: string | null;
    ipAddress: string | null;
    targetId: string | null;
    details: AuditEvent['details'];
    createdAt: Date;
  };
  businessVerifications: {
    id: Generated<string>;
    businessId: string;
    status: 'pending' | 'approved' | 'rejected';
    encryptedDocumentPhoto: Buffer;
    rejectionReason: BusinessRejectionReason | null;
    submittedAt: Date;
  };
  manualResolutions: {
    id: Generated<string>;
    transactionId: string;
    refusedReportId: string | null;
    action: ManualResolution['action'];
    usdCents: number | null;
    preimage: string | null;
    reason: string;
    status: ManualResolution['status'];
    proposerId: string;
    proposerSponsorId: string | null;
    proposedAt: Date;
    deciderId: string | null;
    decidedAt: Date | null;
  };
}
