import { walletSelectorSchema, withdrawalLimitSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getWithdrawalLimit } from './withdrawal-limit.ts';

export function registerWithdrawalLimitRoutes(server: Server, context: Context): void {
  server.get('/limits/withdrawal', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get what can still be withdrawn today',
      querystring: walletSelectorSchema,
      response: { 200: withdrawalLimitSchema },
    },
    handler: (request) => getWithdrawalLimit(context, getSession(request), request.query),
  });
}
