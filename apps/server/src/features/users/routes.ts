import { usernameRequestSchema, userSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { changeUsername } from '../wallets/index.ts';
import { getUser } from './get-user.ts';

export function registerUserRoutes(server: Server, context: Context): void {
  server.get('/me', {
    config: { roles: ['newUser', 'user'] },
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    handler: (request) => getUser(context, getSession(request)),
  });

  server.put('/me/username', {
    config: { roles: ['user'] },
    schema: { summary: 'Change the username', body: usernameRequestSchema, response: { 200: userSchema } },
    handler: async (request) => {
      const session = getSession(request);
      const walletId = await selectApprovedWallet(context.database, session, {});
      await changeUsername(context, walletId, request.body.username);
      return getUser(context, session);
    },
  });
}
