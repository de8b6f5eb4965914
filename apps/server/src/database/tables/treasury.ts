import type { FundingRequest, Pause } from '@wallet/api';
import type { CorrectionRequest, ReconciliationSource, SourceResult } from '@wallet/api/console';
import type { DollarRail } from '@wallet/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface TreasuryTables {
  pauses: Pause & { pausedAt: Date; restorePosition: number | null };
  databaseIdentity: { objectIds: string | null; timeline: string | null };
  treasuryFundings: FundingRequest & {
    sequenceNumber: Generated<number>;
    reason: string | null;
    operatorId: string | null;
    createdAt: Date;
  };
  reconciliations: {
    id: Generated<string>;
    position: number;
    operatorId: string | null;
    sources: JSONColumnType<SourceResult[]>;
    startedAt: Date;
    finishedAt: Date;
  };
  corrections: CorrectionRequest & { position: Generated<number>; operatorId: string; createdAt: Date };
  reconciliationSources: {
    source: ReconciliationSource;
    matchedCents: number;
    statementEntryId: string | null;
    statementBalanceCents: number;
  };
  unmatchedMovements: {
    source: DollarRail;
    reference: string;
    transactionId: string | null;
    ledgerCents: Generated<number>;
    sourceCents: Generated<number>;
    description: string | null;
    occurredAt: Date;
    seenPosition: number | null;
  };
}
