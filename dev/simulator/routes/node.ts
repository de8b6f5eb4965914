import { runDueWork } from '@wallet/server/create-worker.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { updateLedger } from '../update-ledger.ts';

export function registerNodeRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;

  simulator.get('/node', () => ({
    isOnline: lnd.isOnline(),
    blockHeight: lnd.getBlockHeight(),
    unconfirmedTransactionCount: lnd.listUnconfirmedTransactions().length,
    heldPaymentCount: lnd.listHeldPayments().length,
  }));

  simulator.put('/node', {
    schema: { body: z.object({ isOnline: z.boolean() }) },
    handler: async ({ body }) => {
      await lnd.setOnline(body.isOnline);
      await updateLedger(context, runDueWork);
      return {};
    },
  });
}
