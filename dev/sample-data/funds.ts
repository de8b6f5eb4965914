import { randomUUID } from 'node:crypto';
import { type Balances, SATS_PER_BTC } from '@wallet/domain';
import { findFreshCentsPerBtc } from '@wallet/server/features/rates/index.ts';
import { recordFunding } from '@wallet/server/features/treasury/index.ts';
import { getSystemAccount } from '@wallet/server/ledger/accounts.ts';
import { recordDeposit } from '@wallet/server/ledger/record-deposit.ts';
import type { DevContext } from '../dev-context.ts';

// Each credit has its movement at the fake bank or node, so that reconciliation finds no difference.

const TREASURY_CENTS = 1_000_000_000;
const TREASURY_CHANNEL_SATS = 200 * SATS_PER_BTC;

/** Books the first inventory: a deposit at the bank, channel funds, and the coins with which a new fake node starts. */
export async function fundTreasury(context: DevContext): Promise<void> {
  await context.fakes.lnd.changeChannelBalance(TREASURY_CHANNEL_SATS);
  const { assetsSats } = await context.gateways.lnd.getAssets();
  await recordFunding(context, { id: randomUUID(), type: 'deposit', currency: 'BTC', amount: assetsSats });
  await recordFunding(context, { id: randomUUID(), type: 'deposit', currency: 'USD', amount: TREASURY_CENTS });
  await context.fakes.bank.state.statement.addEntry({ usdCents: TREASURY_CENTS, description: 'Opening deposit' });
}

/** Credits a wallet with a bank deposit of `usdCents` and a Lightning payment of `btcSats`. */
export async function fundWallet(
  { database, clock, fakes }: DevContext,
  walletId: string,
  { usdCents, btcSats }: Partial<Balances>,
): Promise<void> {
  const createdAt = clock.getNow();
  const transferId = randomUUID();
  await database.transaction().execute(async (dbTransaction) => {
    if (btcSats) {
      const centsPerBtc = await findFreshCentsPerBtc(dbTransaction, createdAt);
      const deposit = { id: randomUUID(), walletId, amount: btcSats, centsPerBtc, createdAt };
      await recordDeposit(dbTransaction, getSystemAccount('node', 'BTC'), {
        ...deposit,
        type: 'receive',
        rail: 'lightning',
        currency: 'BTC',
      });
    }
    if (usdCents) {
      const deposit = { id: transferId, walletId, amount: usdCents, createdAt };
      await recordDeposit(dbTransaction, getSystemAccount('bank', 'USD'), {
        ...deposit,
        type: 'bankIn',
        rail: 'bank',
        currency: 'USD',
      });
    }
  });
  await Promise.all([
    btcSats && fakes.lnd.changeChannelBalance(btcSats),
    usdCents && fakes.bank.state.statement.addEntry({ transferId, usdCents, description: 'Sample deposit' }),
  ]);
}
