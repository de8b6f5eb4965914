import { randomUUID } from 'node:crypto';
import { idParamsSchema, phoneSchema, taxIdSchema } from '@wallet/api/schemas';
import { requireSession } from '@wallet/server/auth/sessions.ts';
import { requestVerification, verifyBusiness } from '@wallet/server/features/businesses/index.ts';
import { reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import { createTransfer } from '@wallet/server/features/transfers/index.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { createSampleUser } from '../../sample-data/create-sample-user.ts';
import { buildKycRequest } from '../../sample-data/identity.ts';

interface OpenCharge {
  id: string;
  rail: string;
  usdCents: number;
  paymentRequest: string;
}

function listOpenCharges({ database, clock }: DevContext): Promise<OpenCharge[]> {
  return database
    .selectFrom('invoices')
    .innerJoin('charges', 'charges.id', 'invoices.id')
    .innerJoin('wallets', 'wallets.id', 'invoices.walletId')
    .select(['invoices.id', 'rail', 'usdCents', 'paymentRequest', 'note', 'displayName as businessName'])
    .where('status', '=', 'open')
    .where('expiresAt', '>', clock.getNow())
    .orderBy('invoices.id', 'desc')
    .execute();
}

/** The outside wallet pays a Lightning charge, and a new user pays a dollar charge. */
async function payCharge(context: DevContext, { rail, usdCents, paymentRequest }: OpenCharge): Promise<void> {
  if (rail === 'lightning') {
    return reconcileInvoice(context, await context.fakes.lnd.payInvoice({ invoice: paymentRequest }));
  }
  const { token, pin } = await createSampleUser(context, { usdCents });
  const request = { id: randomUUID(), authorization: { pin }, destination: paymentRequest, currency: 'USD' } as const;
  await createTransfer(context, await requireSession(context, token), request);
}

export function registerBusinessRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/charges', async () => ({ items: await listOpenCharges(context) }));

  simulator.post('/charges/:id/payments', {
    schema: { params: idParamsSchema },
    handler: async ({ params }) => {
      const charge = (await listOpenCharges(context)).find(({ id }) => id === params.id);
      if (!charge) {
        throw new ApiError('charge_not_found', `chargeId=${params.id} is not open`);
      }
      await payCharge(context, charge);
      return {};
    },
  });

  simulator.post('/business-verifications', {
    schema: { body: z.object({ phone: phoneSchema }) },
    handler: async ({ body }) => {
      const { id } = await context.database
        .selectFrom('businesses')
        .innerJoin('users', 'users.id', 'businesses.ownerUserId')
        .select('businesses.id')
        .where('phone', '=', body.phone)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `phone=${body.phone} has no business`));
      return requestVerification(context, id, { documentPhoto: buildKycRequest().idPhoto });
    },
  });

  simulator.post('/businesses/verifications', {
    schema: { body: z.object({ ownerPhone: phoneSchema, taxId: taxIdSchema }) },
    handler: async ({ body }) => ({ legalName: await verifyBusiness(context, body) }),
  });
}
