import { phoneSchema, usernameRequestSchema } from '@wallet/api/schemas';
import { KYC_REJECTION_REASONS, MAX_AMOUNT } from '@wallet/domain';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { createSampleUser } from '../../sample-data/create-sample-user.ts';
import { fundWallet } from '../../sample-data/funds.ts';
import { getWalletId } from '../get-wallet-id.ts';

const balanceSchema = z.int().min(0).max(MAX_AMOUNT).optional();
const fundsSchema = z.object({ usdCents: balanceSchema, btcSats: balanceSchema });

const userOptionsSchema = fundsSchema.extend({
  phone: phoneSchema.optional(),
  fullName: z.string().optional(),
  username: usernameRequestSchema.shape.username.optional(),
  kycStatus: z.enum(['pending', 'approved', 'rejected']).optional(),
  kycRejectionReason: z.enum(KYC_REJECTION_REASONS).optional(),
});

export function registerUserRoutes(simulator: Server, context: DevContext): void {
  simulator.post('/users', {
    schema: { body: userOptionsSchema.nullish() },
    handler: (request) => createSampleUser(context, request.body ?? {}),
  });

  simulator.post('/funds', {
    schema: { body: fundsSchema.extend({ phone: phoneSchema }) },
    handler: async ({ body }) => {
      await fundWallet(context, await getWalletId(context, body.phone), body);
      return {};
    },
  });
}
