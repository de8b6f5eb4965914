import { WALLET_KIT } from '@wallet/server/gateways/lnd/protos.ts';
import { broadcastTransaction, listConflicts } from './chain.ts';
import { createOwnAddress, findOwnOutput, listCoins, parseOutputs, selectCoins } from './coins.ts';
import { RejectionError, type RpcRegistry } from './grpc-server.ts';
import type { NodeState } from './node-state.ts';
import {
  buildPsbt,
  extractRawTransaction,
  generateHash,
  parseOutpoint,
  parseRawTransaction,
} from './raw-transactions.ts';

export function registerWalletKitMethods(registry: RpcRegistry, state: NodeState): void {
  registry.addMethod(WALLET_KIT.FundPsbt, async ({ raw, satPerKw, minConfs, customLockId }) => {
    const outputs = parseOutputs(raw?.outputs ?? {});
    const { coins, changeSats } = selectCoins(state, { outputs, satsPerKw: Number(satPerKw), minConfs });
    const inputs = coins.map((coin) => coin.outpoint);
    const lockId = customLockId.toString('hex');
    await Promise.all(inputs.map((outpoint) => state.leases.set(outpoint, { outpoint, lockId })));
    const change = { address: await createOwnAddress(state), amountSats: changeSats };
    return {
      fundedPsbt: buildPsbt(inputs, [...outputs, change]),
      changeOutputIndex: outputs.length,
      lockedUtxos: coins.map((coin) => ({
        id: customLockId,
        outpoint: parseOutpoint(coin.outpoint),
        value: coin.amountSats,
      })),
    };
  });

  registry.addMethod(WALLET_KIT.FinalizePsbt, ({ fundedPsbt }) => ({ rawFinalTx: extractRawTransaction(fundedPsbt) }));

  registry.addMethod(WALLET_KIT.ListLeases, () => ({
    lockedUtxos: listCoins(state)
      .flatMap((coin) => state.leases.get(coin.outpoint) ?? [])
      .map(({ lockId, outpoint }) => ({ id: Buffer.from(lockId, 'hex'), outpoint: parseOutpoint(outpoint) })),
  }));

  registry.addMethod(WALLET_KIT.ReleaseOutput, async ({ outpoint }) => {
    await state.leases.delete(`${outpoint?.txidStr}:${outpoint?.outputIndex}`);
    return {};
  });

  registry.addMethod(WALLET_KIT.PublishTransaction, async ({ txHex }) => {
    const transaction = parseRawTransaction(txHex);
    if (listConflicts(state, transaction).length > 0) {
      throw new RejectionError('transaction rejected: output already spent');
    }
    if (!state.transactions.get(transaction.txid)) {
      await broadcastTransaction(state, transaction);
    }
    return {};
  });

  // LND raises the child's fee with each block. The fake spends the whole budget at once.
  registry.addMethod(WALLET_KIT.BumpFee, async ({ outpoint, budget }) => {
    const input = `${outpoint?.txidStr}:${outpoint?.outputIndex}`;
    const change = findOwnOutput(state, input);
    if (!change || state.transactions.get(outpoint?.txidStr ?? '')?.block) {
      throw new RejectionError(`outpoint=${input} is not an unconfirmed output of the wallet`);
    }
    const output = { address: await createOwnAddress(state), amountSats: change.amountSats - Number(budget) };
    await broadcastTransaction(state, { txid: generateHash(), inputs: [input], outputs: [output] });
    return {};
  });
}
