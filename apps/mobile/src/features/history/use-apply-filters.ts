import { useAppNavigation } from '../../routes/index.ts';
import type { HistoryFilters } from '../../routes/transactions.ts';

/** Returns a function that goes back to the history of `walletId` with other filters. */
export function useApplyFilters(walletId: string | undefined): (filters: HistoryFilters) => void {
  const navigation = useAppNavigation();
  return (filters) =>
    walletId
      ? navigation.popTo('WalletHistory', { ...filters, walletId })
      : navigation.popTo('Tabs', { screen: 'History', params: filters });
}
