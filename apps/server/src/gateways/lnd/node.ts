import { ApiError } from '../../http/api-error.ts';
import type { LndConnection } from './connection.ts';
import { LIGHTNING } from './protos.ts';

interface NodeInfo {
  publicKey: string;
  blockHeight: number;
}

export interface NodeOperations extends Pick<LndConnection, 'getPublicKey'> {
  /** Throws `bitcoin_unavailable` unless the node is reachable and synchronized with the chain. */
  requireSyncedNode: () => Promise<NodeInfo>;
  /**
   * `assetsSats` is what the node owns, on-chain and in channels. It excludes `leasedSats`, the inputs of withdrawals:
   * once a withdrawal is broadcast, they would be counted as well as its change.
   */
  getAssets: () => Promise<{ assetsSats: number; leasedSats: number }>;
}

export function createNodeOperations({ callUnary, getPublicKey }: LndConnection): NodeOperations {
  let pendingInfo: Promise<NodeInfo> | null = null;

  async function fetchNodeInfo(): Promise<NodeInfo> {
    const { identityPubkey, blockHeight, syncedToChain } = await callUnary(LIGHTNING.GetInfo, {});
    if (!syncedToChain) {
      throw new ApiError('bitcoin_unavailable', `the node is not synchronized at blockHeight=${blockHeight}`);
    }
    return { publicKey: identityPubkey, blockHeight };
  }

  return {
    getPublicKey,

    requireSyncedNode() {
      // Concurrent callers share one RPC, which bounds the load that the public status route can put on the node.
      pendingInfo ??= fetchNodeInfo().finally(() => (pendingInfo = null));
      return pendingInfo;
    },

    async getAssets() {
      const wallet = await callUnary(LIGHTNING.WalletBalance, {});
      const channels = await callUnary(LIGHTNING.ChannelBalance, {});
      const amounts = [wallet.totalBalance, channels.localBalance?.sat, channels.pendingOpenLocalBalance?.sat];
      const assetsSats = amounts.reduce((sum, amount) => sum + Number(amount ?? 0), 0);
      return { assetsSats, leasedSats: Number(wallet.lockedBalance) };
    },
  };
}
