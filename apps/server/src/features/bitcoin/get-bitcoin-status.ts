import { setTimeout as waitFor } from 'node:timers/promises';
import type { BitcoinStatus } from '@wallet/api';
import type { Context } from '../../context.ts';

/** The phone needs the network to parse any destination, so a node that hangs must not delay the response. */
const NODE_TIMEOUT_MS = 1000;

export async function getBitcoinStatus({ config, gateways: { lnd }, logger }: Context): Promise<BitcoinStatus> {
  const options = { network: lnd.network, ownDomain: config.lightningAddressUrl.host };
  try {
    const node = await Promise.race([lnd.requireSyncedNode(), waitFor(NODE_TIMEOUT_MS, null, { ref: false })]);
    return { ...options, isAvailable: node !== null };
  } catch (error) {
    logger.info({ err: error }, 'the node is unavailable');
    return { ...options, isAvailable: false };
  }
}
