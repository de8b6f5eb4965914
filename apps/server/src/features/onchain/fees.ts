import type { OnchainSpeed } from '@wallet/api';
import { getDustLimitSats, type OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { FeeEstimate } from '../../gateways/lnd/withdrawals.ts';
import { ApiError } from '../../http/api-error.ts';

export const DEFAULT_SPEED: OnchainSpeed = 'standard';
export const TARGET_BLOCK_COUNTS: Record<OnchainSpeed, number> = { fast: 2, standard: 6, slow: 144 };

const MAX_SUBSIDY_SATS = 50_000;
const MAX_SUBSIDY_MULTIPLE = 4;

/** Returns the most that the treasury adds to a withdrawal's `approvedFeeSats`, at signing and in a fee bump together. */
export function getMaxSubsidySats(approvedFeeSats: number): number {
  return Math.min(MAX_SUBSIDY_SATS, MAX_SUBSIDY_MULTIPLE * approvedFeeSats);
}

interface FeeQuery {
  destination: OnchainDestination;
  amountSats: number;
  balanceSats: number;
}

function selectLowerEstimate(first: FeeEstimate, second: FeeEstimate): FeeEstimate {
  return first.feeSats <= second.feeSats ? first : second;
}

/** Estimates the miner fee of a withdrawal at each speed. Throws if the node cannot pay `destination` now. */
export async function estimateFees(
  { gateways: { lnd } }: Context,
  { destination: { address, addressType }, amountSats, balanceSats }: FeeQuery,
): Promise<Record<OnchainSpeed, FeeEstimate>> {
  // LND cannot encode these outputs, and any miner could spend one.
  if (addressType === 'unknownWitness') {
    throw new ApiError('unsupported_address_type', 'field=destination has an unassigned witness program');
  }
  await lnd.requireSyncedNode();

  // The estimate fails above the node's own balance, which a user could otherwise find by trying amounts.
  const payout = { address, amountSats: Math.max(Math.min(amountSats, balanceSats), getDustLimitSats(addressType)) };
  const [fast, standard, slow] = await Promise.all([
    lnd.estimateChainFee({ ...payout, targetBlockCount: TARGET_BLOCK_COUNTS.fast }),
    lnd.estimateChainFee({ ...payout, targetBlockCount: TARGET_BLOCK_COUNTS.standard }),
    lnd.estimateChainFee({ ...payout, targetBlockCount: TARGET_BLOCK_COUNTS.slow }),
  ]);
  // For a target with no data, LND uses a fixed rate, which can exceed the rate of a faster target.
  return {
    fast,
    standard: selectLowerEstimate(fast, standard),
    slow: [fast, standard, slow].reduce(selectLowerEstimate),
  };
}
