import type { Pause } from '@wallet/api';

export interface TreasuryTables {
  pauses: Pause & { pausedAt: Date; restorePosition: number | null };
}
