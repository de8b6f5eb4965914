import { CompactSize } from '@scure/btc-signer';
import { CHAIN_KIT } from '@wallet/server/gateways/lnd/protos.ts';
import { getBlock } from './chain.ts';
import type { RpcRegistry } from './grpc-server.ts';
import type { NodeState } from './node-state.ts';
import { buildRawTransaction } from './raw-transactions.ts';

const EMPTY_BLOCK_HEADER = Buffer.alloc(80);

export function registerChainKitMethods(registry: RpcRegistry, state: NodeState): void {
  registry.addMethod(CHAIN_KIT.GetBlockHash, ({ blockHeight }) => ({
    blockHash: Buffer.from(getBlock(state, Number(blockHeight)).hash, 'hex').reverse(),
  }));

  registry.addMethod(CHAIN_KIT.GetBlock, ({ blockHash }) => {
    const hash = Buffer.from(blockHash).reverse().toString('hex');
    const rawTransactions = state.transactions
      .listValues()
      .filter(({ block }) => block?.hash === hash)
      .map(({ inputs, outputs }) => buildRawTransaction(inputs, outputs));
    const transactionCount = CompactSize.encode(BigInt(rawTransactions.length));
    return { rawBlock: Buffer.concat([EMPTY_BLOCK_HEADER, transactionCount, ...rawTransactions]) };
  });
}
