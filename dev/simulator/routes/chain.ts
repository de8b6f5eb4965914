import { amountSchema } from '@wallet/api/schemas';
import { scanChain } from '@wallet/server/features/onchain/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { updateLedger } from '../update-ledger.ts';

const outputSchema = z.object({ address: z.string(), amountSats: amountSchema });

export function registerChainRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;

  async function applyChainChange(change: Promise<string> | Promise<void>): Promise<object> {
    const txid = await change;
    await updateLedger(context, scanChain);
    return { txid, blockHeight: lnd.getBlockHeight() };
  }

  simulator.post('/chain/addresses', () => ({ address: lnd.createAddress() }));

  simulator.post('/chain/payments', {
    schema: { body: outputSchema },
    handler: ({ body }) => applyChainChange(lnd.payAddresses([body])),
  });

  simulator.post('/chain/blocks', {
    schema: { body: z.object({ blockCount: z.int().min(1).max(100_000), isEmpty: z.boolean().optional() }) },
    handler: ({ body }) => applyChainChange(lnd.mineBlocks(body.blockCount, body)),
  });

  simulator.post('/chain/replacements', {
    schema: { body: z.object({ txid: z.string(), outputs: z.array(outputSchema).default([]) }) },
    handler: ({ body }) => applyChainChange(lnd.replaceTransaction(body.txid, body.outputs)),
  });

  simulator.post('/chain/reorganizations', {
    schema: { body: z.object({ blockCount: z.int().min(1).max(12) }) },
    handler: ({ body }) => applyChainChange(lnd.reorganizeBlocks(body.blockCount)),
  });
}
