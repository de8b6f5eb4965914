import { bitcoinStatusSchema } from '@wallet/api/schemas';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getBitcoinStatus } from './get-bitcoin-status.ts';

export function registerBitcoinRoutes(server: Server, context: Context): void {
  server.get('/bitcoin/status', {
    config: { roles: 'public' },
    schema: {
      summary: 'Get the bitcoin network, and whether Lightning and on-chain payments are available',
      response: { 200: bitcoinStatusSchema },
    },
    handler: () => getBitcoinStatus(context),
  });
}
