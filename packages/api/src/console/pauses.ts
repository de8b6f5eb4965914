import { PAUSABLE_FEATURES, type PausableFeature } from '@wallet/domain';
import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { pauseSchema } from '../schemas/pauses.ts';
import { reasonSchema } from './common.ts';

export const featureParamsSchema = z.object({ feature: z.enum(PAUSABLE_FEATURES) });

export const pauseRequestSchema = z.object({
  reason: z
    .object({ es: reasonSchema, en: reasonSchema.optional().describe('Defaults to the Spanish text') })
    .describe('Shown to users'),
});
export type PauseRequest = z.infer<typeof pauseRequestSchema>;

export const resumeRequestSchema = z.object({
  acknowledgement: z
    .object({ reconciliationId: idSchema, reason: reasonSchema })
    .optional()
    .describe('After a restore, accepts the result of the latest reconciliation although it did not match'),
});
export type ResumeRequest = z.infer<typeof resumeRequestSchema>;

export const pauseDetailSchema = pauseSchema.extend({
  pausedAt: timestampSchema,
  isAfterRestore: z.boolean().describe('If true, resuming needs a reconciliation that started after the restore'),
});
export type PauseDetail = z.infer<typeof pauseDetailSchema>;

/** For the role `treasuryOperator`. */
export interface PausesClient {
  /** A feature that is not listed is running. */
  listPauses: () => Promise<Page<PauseDetail>>;
  /** For a feature that is paused already, replaces the reason. */
  pauseFeature: (feature: PausableFeature, body: PauseRequest) => Promise<PauseDetail>;
  resumeFeature: (feature: PausableFeature, body?: ResumeRequest) => Promise<unknown>;
}

export function createPausesClient(sendRequest: SendRequest): PausesClient {
  return {
    listPauses: () => sendRequest('GET', '/pauses'),
    pauseFeature: (feature, body) => sendRequest('PUT', `/pauses/${feature}`, { body }),
    resumeFeature: (feature, body = {}) => sendRequest('POST', `/pauses/${feature}/resume`, { body }),
  };
}
