import type { Currency } from '@wallet/domain';
import { useWallet } from '../wallet/index.ts';

/** Returns the balance that a payment starts with: dollars, unless the wallet holds only bitcoin. */
export function useDefaultCurrency(walletId: string | undefined): Currency {
  const { data: wallet } = useWallet(walletId);
  return wallet?.usdCents === 0 && wallet.btcSats > 0 ? 'BTC' : 'USD';
}
