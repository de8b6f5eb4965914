import type { Page } from '@wallet/api';
import { identityDecisionSchema, photoParamsSchema } from '@wallet/api/console';
import { idParamsSchema } from '@wallet/api/schemas';
import { decideKyc, getKycPhoto, listKycCases } from '@wallet/server/features/kyc/index.ts';
import { decideRecovery, getRecoveryPhoto, listRecoveryCases } from '@wallet/server/features/recovery/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import type { FakeReviewer } from '../../fakes/reviewers.ts';

interface ReviewQueue {
  path: string;
  reviewer: FakeReviewer;
  listCases: (context: DevContext) => Promise<Page<object>>;
  decideCase: typeof decideKyc;
  getPhoto: typeof getKycPhoto;
}

function registerQueueRoutes(simulator: Server, context: DevContext, queue: ReviewQueue): void {
  const { path, reviewer, listCases, decideCase, getPhoto } = queue;

  simulator.get(path, async () => ({ isAutomatic: reviewer.isAutomatic, ...(await listCases(context)) }));

  simulator.put(path, {
    schema: { body: z.object({ isAutomatic: z.boolean() }) },
    handler: (request) => {
      reviewer.isAutomatic = request.body.isAutomatic;
      return request.body;
    },
  });

  simulator.post(`${path}/:id/decision`, {
    schema: { params: idParamsSchema, body: identityDecisionSchema },
    handler: async (request) => {
      await decideCase(context, request.params.id, request.body);
      return {};
    },
  });

  simulator.get(`${path}/:id/photos/:kind`, {
    schema: { params: photoParamsSchema },
    handler: async ({ params }, reply) =>
      reply.type('image/jpeg').send(await getPhoto(context, params.id, params.kind)),
  });
}

export function registerReviewRoutes(simulator: Server, context: DevContext): void {
  registerQueueRoutes(simulator, context, {
    path: '/kyc',
    reviewer: context.fakes.kycReviewer,
    listCases: listKycCases,
    decideCase: decideKyc,
    getPhoto: getKycPhoto,
  });
  registerQueueRoutes(simulator, context, {
    path: '/recoveries',
    reviewer: context.fakes.recoveryReviewer,
    listCases: listRecoveryCases,
    decideCase: decideRecovery,
    getPhoto: getRecoveryPhoto,
  });
}
