import { type ApiClient, createApiClient } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { DevContext } from '../dev-context.ts';
import { createSampleUser, type SampleUser } from '../sample-data/create-sample-user.ts';
import { fundWallet } from '../sample-data/funds.ts';

// Few wallets with low balances make concurrent operations compete for the same rows and the same money.
const USERS: { receiveAs: Currency; settlementCurrency?: Currency }[] = [
  { receiveAs: 'BTC', settlementCurrency: 'USD' },
  { receiveAs: 'USD', settlementCurrency: 'BTC' },
  { receiveAs: 'BTC' },
  { receiveAs: 'USD' },
  { receiveAs: 'BTC' },
];
export const OPENING_BALANCES = { usdCents: 20_000, btcSats: 300_000 };

export interface Wallet {
  id: string;
  owner: SampleUser;
  username: string;
  lightningAddress: string;
  receiveAs: Currency;
  /** How a business keeps its Lightning sales. Absent for a personal wallet. */
  settlementCurrency?: Currency;
  bankAccount: { id: string; accountNumber: string };
}

async function prepareWallet(
  context: DevContext,
  api: ApiClient,
  wallet: Omit<Wallet, 'lightningAddress' | 'bankAccount'>,
): Promise<Wallet> {
  const { id: walletId, owner, receiveAs } = wallet;
  await fundWallet(context, walletId, OPENING_BALANCES);
  const { lightningAddress } = await api.updateWallet({ walletId, receiveAs });
  const { bankName, accountNumber, accountType } = await context.fakes.bank.openAccount({
    holderDocumentNumber: owner.nationalId,
  });
  const authorization = { pin: owner.pin };
  const { id } = await api.linkBankAccount({ walletId, bankName, accountNumber, accountType, authorization });
  return { ...wallet, lightningAddress, bankAccount: { id, accountNumber } };
}

/** Creates five personal wallets and two business wallets, each with money and a linked bank account. */
export async function createWallets(context: DevContext, getServerUrl: () => Promise<string>): Promise<Wallet[]> {
  const wallets: Wallet[] = [];
  for (const { receiveAs, settlementCurrency } of USERS) {
    const owner = await createSampleUser(context);
    const api = createApiClient({ baseUrl: await getServerUrl(), token: owner.token });
    wallets.push(await prepareWallet(context, api, { id: owner.walletId, owner, username: owner.username, receiveAs }));
    if (settlementCurrency) {
      const request = { legalName: 'Elena Cruz', taxId: owner.nationalId, settlementCurrency };
      const { walletId: id, username } = await api.createBusiness(request);
      wallets.push(await prepareWallet(context, api, { id, owner, username, receiveAs: 'BTC', settlementCurrency }));
    }
  }
  // The clock of a long run passes the lifetime of a session.
  await context.database
    .updateTable('sessions')
    .set({ expiresAt: new Date('2100-01-01') })
    .execute();
  return wallets;
}
