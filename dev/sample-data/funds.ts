import { randomUUID } from 'node:crypto';
import { type Balances, SATS_PER_BTC } from '@wallet/domain';
import type { Context } from '@wallet/server/context.ts';
import { findFreshCentsPerBtc } from '@wallet/server/features/rates/index.ts';
import { recordFunding } from '@wallet/server/features/treasury/index.ts';
import { getSystemAccount } from '@wallet/server/ledger/accounts.ts';
import { recordDeposit } from '@wallet/server/ledger/record-deposit.ts';

const TREASURY_CENTS = 1_000_000_000;
const TREASURY_SATS = 200 * SATS_PER_BTC;

export async function fundTreasury(context: Context): Promise<void> {
  await recordFunding(context, { id: randomUUID(), type: 'deposit', currency: 'USD', amount: TREASURY_CENTS });
  await recordFunding(context, { id: randomUUID(), type: 'deposit', currency: 'BTC', amount: TREASURY_SATS });
}

/** Credits a wallet with a bank deposit of `usdCents` and a Lightning payment of `btcSats`. */
export async function fundWallet(
  { database, clock }: Context,
  walletId: string,
  { usdCents, btcSats }: Partial<Balances>,
): Promise<void> {
  const createdAt = clock.getNow();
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
      const deposit = { id: randomUUID(), walletId, amount: usdCents, createdAt };
      await recordDeposit(dbTransaction, getSystemAccount('bank', 'USD'), {
        ...deposit,
        type: 'bankIn',
        rail: 'bank',
        currency: 'USD',
      });
    }
  });
}
