import type { Currency } from '@wallet/domain';
import type { TFunction } from 'i18next';

/** Names a balance on a Review. Only the business wallet is selected by a `walletId`. */
export function getBalanceName(walletId: string | undefined, currency: Currency, t: TFunction): string {
  return t(`${walletId === undefined ? 'wallet' : 'business'}.balanceNames.${currency}`);
}
