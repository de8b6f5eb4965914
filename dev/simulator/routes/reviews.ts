import { idParamsSchema } from '@wallet/api/schemas';
import { KYC_REJECTION_REASONS } from '@wallet/domain';
import { decideKyc, getKycPhoto, listPendingKycCases } from '@wallet/server/features/kyc/index.ts';
import { decideRecovery, getRecoveryPhoto, listPendingRecoveryCases } from '@wallet/server/features/recovery/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import type { FakeReviewer } from '../../fakes/reviewers.ts';

const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), reason: z.enum(KYC_REJECTION_REASONS) }),
]);

interface ReviewQueue {
  path: string;
  reviewer: FakeReviewer;
  listCases: (context: DevContext) => Promise<object[]>;
  decideCase: typeof decideKyc;
  getPhoto: typeof getKycPhoto;
}

function registerQueueRoutes(simulator: Server, context: DevContext, queue: ReviewQueue): void {
  const { path, reviewer, listCases, decideCase, getPhoto } = queue;

  simulator.get(path, async () => ({ isAutomatic: reviewer.isAutomatic, items: await listCases(context) }));

  simulator.put(path, {
    schema: { body: z.object({ isAutomatic: z.boolean() }) },
    handler: (request) => {
      reviewer.isAutomatic = request.body.isAutomatic;
      return request.body;
    },
  });

  simulator.post(`${path}/:id/decision`, {
    schema: { params: idParamsSchema, body: decisionSchema },
    handler: async (request) => {
      await decideCase(context, request.params.id, request.body);
      return {};
    },
  });

  simulator.get(`${path}/:id/photos/:kind`, {
    schema: { params: idParamsSchema.extend({ kind: z.enum(['idPhoto', 'selfie']) }) },
    handler: async ({ params }, reply) =>
      reply.type('image/jpeg').send(await getPhoto(context, params.id, params.kind)),
  });
}

export function registerReviewRoutes(simulator: Server, context: DevContext): void {
  registerQueueRoutes(simulator, context, {
    path: '/kyc',
    reviewer: context.fakes.kycReviewer,
    listCases: listPendingKycCases,
    decideCase: decideKyc,
    getPhoto: getKycPhoto,
  });
  registerQueueRoutes(simulator, context, {
    path: '/recoveries',
    reviewer: context.fakes.recoveryReviewer,
    listCases: listPendingRecoveryCases,
    decideCase: decideRecovery,
    getPhoto: getRecoveryPhoto,
  });
}
