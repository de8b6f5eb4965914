import { createECDH } from 'node:crypto';
import { LIGHTNING, WALLET_KIT } from '@wallet/server/gateways/lnd/protos.ts';
import { getBlockHeight, getConfirmationCount } from './chain.ts';
import { createOwnAddress, findOwnOutput, listCoins, parseOutputs, selectCoins, sumAmounts } from './coins.ts';
import type { RpcRegistry } from './grpc-server.ts';
import { type FakeTransaction, getChannelBalanceMsat, type NodeState } from './node-state.ts';
import { NODE_PRIVATE_KEY } from './payment-requests.ts';

const keyPair = createECDH('secp256k1');
keyPair.setPrivateKey(NODE_PRIVATE_KEY, 'hex');

/** What the node reports about itself and the fee market. Tests change these values. */
export const DEFAULT_CONDITIONS = {
  network: 'regtest',
  version: '0.21.3-beta',
  publicKey: keyPair.getPublicKey('hex', 'compressed'),
  isSynced: true,
  /** The rate of the slowest target. Faster ones are multiples of it. */
  baseSatsPerKw: 500,
  anchorReserveSats: 10_000,
};
export type NodeConditions = typeof DEFAULT_CONDITIONS;

function getSatsPerKw({ baseSatsPerKw }: NodeConditions, targetBlockCount: number): number {
  if (targetBlockCount <= 2) {
    return 6 * baseSatsPerKw;
  }
  return targetBlockCount <= 6 ? 3 * baseSatsPerKw : baseSatsPerKw;
}

function getMinerFeeSats(state: NodeState, { inputs, outputs }: FakeTransaction): number {
  const ownInputs = inputs.flatMap((outpoint) => findOwnOutput(state, outpoint) ?? []);
  return ownInputs.length === inputs.length ? sumAmounts(ownInputs) - sumAmounts(outputs) : 0;
}

function listWalletRecords(transaction: FakeTransaction): FakeTransaction[] {
  if (!transaction.orphanedBlock) {
    return [transaction];
  }
  const orphanedRecord = { ...transaction, block: transaction.orphanedBlock };
  return transaction.block ? [orphanedRecord, transaction] : [orphanedRecord];
}

function registerTransactionList(registry: RpcRegistry, state: NodeState): void {
  registry.addMethod(LIGHTNING.GetTransactions, ({ startHeight, endHeight }) => ({
    transactions: state.transactions
      .listValues()
      .flatMap(listWalletRecords)
      .filter(({ block }) => (block ? block.height >= startHeight : endHeight === -1))
      .map((transaction) => ({
        txHash: transaction.txid,
        numConfirmations: getConfirmationCount(state, transaction),
        blockHash: transaction.block?.hash,
        blockHeight: transaction.block?.height,
        timeStamp: transaction.seenAtSeconds,
        totalFees: getMinerFeeSats(state, transaction),
        previousOutpoints: transaction.inputs.map((outpoint) => ({
          outpoint,
          isOurOutput: Boolean(findOwnOutput(state, outpoint)),
        })),
        outputDetails: transaction.outputs.map(({ address, amountSats }, outputIndex) => ({
          address,
          outputIndex,
          amount: amountSats,
          isOurAddress: Boolean(state.ownAddresses.get(address)),
        })),
      }))
      .filter(
        ({ previousOutpoints, outputDetails }) =>
          previousOutpoints.some((input) => input.isOurOutput) || outputDetails.some((output) => output.isOurAddress),
      ),
  }));
}

export function registerWalletMethods(registry: RpcRegistry, state: NodeState, conditions: NodeConditions): void {
  registry.addMethod(LIGHTNING.GetInfo, () => ({
    version: conditions.version,
    identityPubkey: conditions.publicKey,
    blockHeight: getBlockHeight(state),
    syncedToChain: conditions.isSynced,
    chains: [{ network: conditions.network }],
  }));

  registry.addMethod(LIGHTNING.WalletBalance, () => {
    const coins = listCoins(state);
    const freeCoins = coins.filter((coin) => !coin.isLeased);
    return {
      totalBalance: sumAmounts(freeCoins),
      confirmedBalance: sumAmounts(freeCoins.filter((coin) => coin.confirmationCount > 0)),
      lockedBalance: sumAmounts(coins) - sumAmounts(freeCoins),
      reservedBalanceAnchorChan: conditions.anchorReserveSats,
    };
  });

  registry.addMethod(LIGHTNING.ChannelBalance, () => ({
    localBalance: { sat: Math.floor(getChannelBalanceMsat(state) / 1000) },
  }));

  registry.addMethod(LIGHTNING.NewAddress, async () => ({ address: await createOwnAddress(state) }));

  registry.addMethod(LIGHTNING.EstimateFee, ({ AddrToAmount, targetConf, minConfs }) => {
    const satsPerKw = getSatsPerKw(conditions, targetConf);
    const { feeSats } = selectCoins(state, { outputs: parseOutputs(AddrToAmount), satsPerKw, minConfs });
    return { feeSat: feeSats };
  });

  registry.addMethod(WALLET_KIT.EstimateFee, ({ confTarget }) => ({ satPerKw: getSatsPerKw(conditions, confTarget) }));

  registerTransactionList(registry, state);
}
