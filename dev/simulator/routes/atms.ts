import {
  atmClaimRequestSchema,
  atmHeartbeatSchema,
  atmReportSchema,
  atmSiteSchema,
  idParamsSchema,
} from '@wallet/api/schemas';
import { MAX_CASH_CENTS } from '@wallet/domain';
import { listAtms, recordHeartbeat } from '@wallet/server/features/atms/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import type { DevContext } from '../../dev-context.ts';
import { installAtm, redeemCashCode } from '../../fakes/atm-machines.ts';

const installationSchema = atmSiteSchema.extend(atmHeartbeatSchema.shape).partial();
const redemptionSchema = atmClaimRequestSchema
  .omit({ id: true })
  .extend({ usdCents: atmReportSchema.shape.usdCents.max(MAX_CASH_CENTS).nullish() });

export function registerAtmRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/atms', async () => ({ items: await listAtms(context) }));

  simulator.post('/atms', {
    schema: { body: installationSchema.nullish() },
    handler: ({ body }) => installAtm(context, body ?? {}),
  });

  simulator.patch('/atms/:id', {
    schema: { params: idParamsSchema, body: atmHeartbeatSchema },
    handler: async ({ params, body }) => {
      await recordHeartbeat(context, params.id, body);
      return body;
    },
  });

  simulator.post('/atms/:id/redemptions', {
    schema: { params: idParamsSchema, body: redemptionSchema },
    handler: ({ params, body }) => redeemCashCode(context, { ...body, atmId: params.id }),
  });
}
