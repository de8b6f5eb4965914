import type { Wallet } from '@wallet/api';
import { convertRoundingDown, type Currency } from '@wallet/domain';

interface BalanceSelection {
  wallet: Pick<Wallet, 'usdCents' | 'btcSats'> | undefined;
  /** Null unless the rate is fresh. */
  centsPerBtc: number | null;
  requiredSats: number;
  preferredCurrency: Currency | undefined;
}

/** Preselects the balance of a bitcoin payment: the preferred one if it covers `requiredSats`, or else the larger one. */
export function selectBalance({ wallet, centsPerBtc, requiredSats, preferredCurrency }: BalanceSelection): Currency {
  if (!wallet) {
    return preferredCurrency ?? 'BTC';
  }
  if (centsPerBtc === null) {
    return wallet.btcSats >= requiredSats || wallet.usdCents === 0 ? 'BTC' : 'USD';
  }
  const valuesInSats = { BTC: wallet.btcSats, USD: convertRoundingDown(wallet.usdCents, 'USD', centsPerBtc) };
  if (preferredCurrency && valuesInSats[preferredCurrency] >= requiredSats) {
    return preferredCurrency;
  }
  return valuesInSats.USD > valuesInSats.BTC ? 'USD' : 'BTC';
}
