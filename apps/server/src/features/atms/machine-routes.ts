import {
  atmClaimRequestSchema,
  atmClaimSchema,
  atmHeartbeatSchema,
  atmReportSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '@wallet/api/schemas';
import { getAtmId } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { recordHeartbeat } from './atms.ts';
import { claimCashCode } from './claim-cash-code.ts';
import { reportClaim } from './report-claim.ts';

/** The API that the machines call. docs/atms.md describes it for their vendor. */
export function registerAtmMachineRoutes(server: Server, context: Context): void {
  server.put('/atm/heartbeat', {
    config: { roles: ['atm'] },
    schema: { summary: 'Report cash availability', body: atmHeartbeatSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await recordHeartbeat(context, getAtmId(request), request.body);
      return {};
    },
  });

  server.post('/atm/claims', {
    config: { roles: ['atm'] },
    schema: { summary: 'Claim a cash code', body: atmClaimRequestSchema, response: { 200: atmClaimSchema } },
    handler: (request) => claimCashCode(context, getAtmId(request), request.body),
  });

  server.put('/atm/claims/:id/report', {
    config: { roles: ['atm'] },
    schema: {
      summary: 'Report the dispensed or counted amount',
      params: idParamsSchema,
      body: atmReportSchema,
      response: { 200: atmClaimSchema },
    },
    handler: (request) =>
      reportClaim(context, { ...request.body, atmId: getAtmId(request), claimId: request.params.id }),
  });
}
