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
  speed: OnchainSpeed;
}

/** Estimates the miner fee of a withdrawal. Throws if the node cannot pay `destination` now. */
export async function estimateFee(
  { gateways }: Context,
  { destination, amountSats, balanceSats, speed }: FeeQuery,
): Promise<FeeEstimate> {
  // LND cannot encode these outputs, and any miner could spend one.
  if (destination.addressType === 'unknownWitness') {
    throw new ApiError('unsupported_address_type', `address=${destination.address} has an unassigned witness program`);
  }
  await gateways.lnd.requireSyncedNode();
  return gateways.lnd.estimateChainFee({
    address: destination.address,
    // The estimate fails above the node's own balance, which a user could otherwise find by trying amounts.
    amountSats: Math.max(Math.min(amountSats, balanceSats), getDustLimitSats(destination.addressType)),
    targetBlockCount: TARGET_BLOCK_COUNTS[speed],
  });
}
