import { z } from 'zod';
import { timestampSchema } from './common.ts';

export const rateSnapshotSchema = z.object({ usdPerBtc: z.number(), fetchedAt: timestampSchema });
export type RateSnapshot = z.infer<typeof rateSnapshotSchema>;

export const latestRateSchema = rateSnapshotSchema.extend({ isStale: z.boolean() });
export type LatestRate = z.infer<typeof latestRateSchema>;

export const rateHistoryQuerySchema = z.object({ range: z.literal('24h').optional() });

export const rateHistorySchema = z.object({
  items: z.array(rateSnapshotSchema).describe('The last snapshot of each 15 minutes, oldest first'),
  nextCursor: z.null(),
  isStale: z.boolean(),
});
export type RateHistory = z.infer<typeof rateHistorySchema>;
