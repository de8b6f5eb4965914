import { randomBytes } from 'node:crypto';
import { Address, RawTx, TEST_NETWORK, Transaction } from '@scure/btc-signer';
import type { FakeTransaction, Output } from './node-state.ts';

/** The parameters of both @scure/btc-signer and bolt11. */
export const REGTEST = { ...TEST_NETWORK, bech32: 'bcrt', validWitnessVersions: [0, 1] };

export type TransactionContent = Pick<FakeTransaction, 'txid' | 'inputs' | 'outputs'>;

export function generateAddress(): string {
  return Address(REGTEST).encode({ type: 'wpkh', hash: randomBytes(20) });
}

export function generateHash(): string {
  return randomBytes(32).toString('hex');
}

export function parseOutpoint(outpoint: string): { txidStr: string; outputIndex: number } {
  const [txidStr = '', outputIndex] = outpoint.split(':');
  return { txidStr, outputIndex: Number(outputIndex) };
}

export function buildPsbt(inputs: string[], outputs: Output[]): Uint8Array {
  const transaction = new Transaction();
  for (const { txidStr, outputIndex } of inputs.map(parseOutpoint)) {
    transaction.addInput({ txid: txidStr, index: outputIndex });
  }
  for (const { address, amountSats } of outputs) {
    transaction.addOutputAddress(address, BigInt(amountSats), REGTEST);
  }
  return transaction.toPSBT();
}

/** The result has no witnesses. They do not affect the txid, and nothing here verifies them. */
export function extractRawTransaction(psbt: Uint8Array): Uint8Array {
  return Transaction.fromPSBT(psbt).unsignedTx;
}

export function buildRawTransaction(inputs: string[], outputs: Output[]): Uint8Array {
  return extractRawTransaction(buildPsbt(inputs, outputs));
}

export function parseRawTransaction(bytes: Uint8Array): TransactionContent {
  const transaction = Transaction.fromRaw(bytes);
  const { inputs, outputs } = RawTx.decode(bytes);
  return {
    txid: transaction.id,
    inputs: inputs.map(({ txid, index }) => `${Buffer.from(txid).toString('hex')}:${index}`),
    outputs: outputs.map(({ amount }, index) => ({
      address: transaction.getOutputAddress(index, REGTEST) ?? '',
      amountSats: Number(amount),
    })),
  };
}
