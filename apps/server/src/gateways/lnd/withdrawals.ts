import { Transaction } from '@scure/btc-signer';
import { secondsInDay } from 'date-fns/constants';
import { computeHash } from '../../crypto/secrets.ts';
import { ApiError } from '../../http/api-error.ts';
import type { LndConnection } from './connection.ts';
import { LIGHTNING, WALLET_KIT } from './protos.ts';

interface Payout {
  address: string;
  amountSats: number;
}

export interface FeeEstimate {
  feeSats: number;
  /** Sats per 1,000 weight units. */
  satsPerKw: number;
}

interface SigningRequest extends Payout {
  withdrawalId: string;
  satsPerKw: number;
}

interface SignedTransaction {
  txid: string;
  rawTransaction: Buffer;
  /** Outpoints, as `txid:index`. */
  inputs: string[];
  changeOutpoint: string | null;
  minerFeeSats: number;
}

/** Outgoing on-chain payments. Signing and broadcasting are separate, so the caller can store the bytes in between. */
export interface WithdrawalOperations {
  estimateChainFee: (request: Payout & { targetBlockCount: number }) => Promise<FeeEstimate>;
  /** Selects inputs, leases them to `withdrawalId` and signs. It broadcasts nothing. */
  signWithdrawal: (request: SigningRequest) => Promise<SignedTransaction>;
  /** Ends the leases of `withdrawalId`, except those on `retainedInputs`. */
  releaseInputs: (withdrawalId: string, retainedInputs?: string[]) => Promise<void>;
  /** An error does not mean that the transaction cannot confirm. */
  publishTransaction: (rawTransaction: Buffer) => Promise<void>;
  /** Spends `changeOutpoint` in a child transaction whose fee rises with each block, up to `budgetSats`. */
  bumpFee: (changeOutpoint: string, budgetSats: number) => Promise<void>;
}

/** A deposit with fewer confirmations could be replaced, which would invalidate a withdrawal that spends it. */
const MIN_INPUT_CONFIRMATIONS = 2;
const INPUT_LEASE_SECONDS = 30 * secondsInDay;
const BUMP_DEADLINE_BLOCKS = 6;
const SIGNING_TIMEOUT_MS = 20_000;

/** `FundPsbt`, unlike `SendCoins`, can spend the coins that the node needs to close its anchor channels. */
async function assertAnchorReserve({ callUnary }: LndConnection, changeSats: number): Promise<void> {
  const { confirmedBalance, reservedBalanceAnchorChan: reserveSats } = await callUnary(LIGHTNING.WalletBalance, {});
  // `confirmedBalance` excludes leased outputs.
  const remainingSats = Number(confirmedBalance) + changeSats;
  if (remainingSats < Number(reserveSats)) {
    throw new ApiError(
      'bitcoin_unavailable',
      `remainingSats=${remainingSats} is below anchor reserveSats=${reserveSats}`,
    );
  }
}

async function signWithdrawal(connection: LndConnection, request: SigningRequest): Promise<SignedTransaction> {
  const fundingRequest = {
    raw: { outputs: { [request.address]: request.amountSats } },
    satPerKw: request.satsPerKw,
    minConfs: MIN_INPUT_CONFIRMATIONS,
    // The type that `EstimateFee` assumes.
    changeType: 'CHANGE_ADDRESS_TYPE_P2TR' as const,
    customLockId: computeHash(request.withdrawalId),
    lockExpirationSeconds: INPUT_LEASE_SECONDS,
  };
  const funding = await connection.callUnary(WALLET_KIT.FundPsbt, fundingRequest, SIGNING_TIMEOUT_MS);
  const { fundedPsbt, changeOutputIndex, lockedUtxos } = funding;
  const { rawFinalTx } = await connection.callUnary(WALLET_KIT.FinalizePsbt, { fundedPsbt }, SIGNING_TIMEOUT_MS);

  const transaction = Transaction.fromRaw(rawFinalTx, { allowUnknownOutputs: true, disableScriptCheck: true });
  const hasChange = changeOutputIndex >= 0;
  const changeSats = hasChange ? Number(transaction.getOutput(changeOutputIndex).amount) : 0;
  await assertAnchorReserve(connection, changeSats);

  const inputSats = lockedUtxos.reduce((sum, { value }) => sum + Number(value), 0);
  return {
    txid: transaction.id,
    rawTransaction: rawFinalTx,
    inputs: lockedUtxos.map(formatLeaseOutpoint),
    changeOutpoint: hasChange ? `${transaction.id}:${changeOutputIndex}` : null,
    minerFeeSats: inputSats - request.amountSats - changeSats,
  };
}

function formatLeaseOutpoint({ outpoint }: { outpoint: { txidStr: string; outputIndex: number } | null }): string {
  return `${outpoint?.txidStr}:${outpoint?.outputIndex}`;
}

export function createWithdrawalOperations(connection: LndConnection): WithdrawalOperations {
  const { callUnary } = connection;
  return {
    async estimateChainFee({ address, amountSats, targetBlockCount }) {
      const { feeSat } = await callUnary(LIGHTNING.EstimateFee, {
        AddrToAmount: { [address]: amountSats },
        targetConf: targetBlockCount,
        minConfs: MIN_INPUT_CONFIRMATIONS,
      });
      // That response truncates its rate to whole sats per vbyte, which would underpay miners by up to a half.
      const { satPerKw } = await callUnary(WALLET_KIT.EstimateFee, { confTarget: targetBlockCount });
      return { feeSats: Number(feeSat), satsPerKw: Number(satPerKw) };
    },

    signWithdrawal: (request) => signWithdrawal(connection, request),

    async releaseInputs(withdrawalId, retainedInputs = []) {
      const id = computeHash(withdrawalId);
      const { lockedUtxos } = await callUnary(WALLET_KIT.ListLeases, {});
      for (const lease of lockedUtxos) {
        if (lease.id.equals(id) && !retainedInputs.includes(formatLeaseOutpoint(lease))) {
          await callUnary(WALLET_KIT.ReleaseOutput, { id, outpoint: { ...lease.outpoint, txidBytes: undefined } });
        }
      }
    },

    async publishTransaction(rawTransaction) {
      await callUnary(WALLET_KIT.PublishTransaction, { txHex: rawTransaction });
    },

    async bumpFee(changeOutpoint, budgetSats) {
      const [txidStr, outputIndex] = changeOutpoint.split(':');
      await callUnary(WALLET_KIT.BumpFee, {
        outpoint: { txidStr, outputIndex: Number(outputIndex) },
        budget: budgetSats,
        deadlineDelta: BUMP_DEADLINE_BLOCKS,
        immediate: true,
      });
    },
  };
}
