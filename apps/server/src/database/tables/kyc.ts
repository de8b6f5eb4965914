import type { KycRejectionReason } from '@wallet/domain';
import type { Generated } from 'kysely';

export interface KycTables {
  kycSubmissions: {
    id: Generated<string>;
    userId: string;
    sessionId: string | null;
    status: 'draft' | 'pending' | 'approved' | 'rejected';
    fullName: string;
    birthDate: string;
    nationalIdHash: Buffer;
    encryptedNationalId: Buffer;
    /** Both photos are null after an erasure. */
    encryptedIdPhoto: Buffer | null;
    encryptedSelfie: Buffer | null;
    rejectionReason: KycRejectionReason | null;
    submittedAt: Date;
    decidedAt: Date | null;
  };
}
