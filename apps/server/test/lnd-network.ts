import { NULL_STATE_STORE } from '@wallet/dev/database/state-store.ts';
import { startFakeLnd } from '@wallet/dev/fakes/lnd/start-fake-lnd.ts';
import { createFixedClock } from '@wallet/dev/fakes/simulated-clock.ts';
import { afterAll, expect } from 'vitest';
import { connectRealLnd } from './real-lnd.ts';
import { waitUntil } from './wait-until.ts';

/**
 * Starts the network of the contract tests, which state what the ledger assumes about LND, and stops it after the file.
 * It is the fake, or real nodes as docs/bitcoin.md describes.
 */
export async function startLndNetwork() {
  const network = process.env.CONTRACT_LND_ADDRESS
    ? connectRealLnd()
    : await startFakeLnd({ clock: createFixedClock(new Date()), stateStore: NULL_STATE_STORE });
  afterAll(() => network.stop());

  function waitForTransaction(isMatch) {
    return waitUntil(async () => {
      const { blockHeight } = await network.gateway.requireSyncedNode();
      const transaction = (await network.gateway.listChainTransactions(blockHeight - 1)).find(isMatch);
      expect(transaction).toBeDefined();
      return transaction;
    });
  }

  return { ...network, waitForTransaction };
}
