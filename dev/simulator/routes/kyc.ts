import { idParamsSchema } from '@wallet/api/schemas';
import { KYC_REJECTION_REASONS } from '@wallet/domain';
import { decideKyc, getKycPhoto, listPendingKycCases } from '@wallet/server/features/kyc/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';

const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), reason: z.enum(KYC_REJECTION_REASONS) }),
]);

export function registerKycRoutes(simulator: Server, context: DevContext): void {
  const { kycReviewer } = context.fakes;

  simulator.get('/kyc', async () => ({
    isAutomatic: kycReviewer.isAutomatic,
    items: await listPendingKycCases(context),
  }));

  simulator.put('/kyc', {
    schema: { body: z.object({ isAutomatic: z.boolean() }) },
    handler: (request) => {
      kycReviewer.isAutomatic = request.body.isAutomatic;
      return request.body;
    },
  });

  simulator.post('/kyc/:id/decision', {
    schema: { params: idParamsSchema, body: decisionSchema },
    handler: async (request) => {
      await decideKyc(context, request.params.id, request.body);
      return {};
    },
  });

  simulator.get('/kyc/:id/photos/:kind', {
    schema: { params: idParamsSchema.extend({ kind: z.enum(['idPhoto', 'selfie']) }) },
    handler: async ({ params }, reply) =>
      reply.type('image/jpeg').send(await getKycPhoto(context, params.id, params.kind)),
  });
}
