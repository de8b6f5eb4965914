import { walletSchema, walletSelectorSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getWallet } from './get-wallet.ts';

export function registerWalletRoutes(server: Server, context: Context): void {
  server.get('/wallet', {
    config: { roles: ['newUser', 'user'] },
    schema: { summary: 'Get the balances', querystring: walletSelectorSchema, response: { 200: walletSchema } },
    handler: (request) => getWallet(context, getSession(request), request.query),
  });
}
