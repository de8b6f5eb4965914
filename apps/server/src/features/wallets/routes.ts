import { walletSchema, walletSelectorSchema, walletUpdateSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getWallet } from './get-wallet.ts';
import { updateWallet } from './update-wallet.ts';

export function registerWalletRoutes(server: Server, context: Context): void {
  server.get('/wallet', {
    config: { roles: ['newUser', 'user'] },
    schema: { summary: 'Get the balances', querystring: walletSelectorSchema, response: { 200: walletSchema } },
    handler: (request) => getWallet(context, getSession(request), request.query),
  });

  server.patch('/wallet', {
    config: { roles: ['user'] },
    schema: { summary: 'Choose how bitcoin is received', body: walletUpdateSchema, response: { 200: walletSchema } },
    handler: (request) => updateWallet(context, getSession(request), request.body),
  });
}
