import { useAppNavigation } from '../../routes/index.ts';
import { type DisplayedTransaction, useCacheTransaction } from '../payments/index.ts';

/** Returns a function that opens the detail of a listed transaction, with no request, so it works offline. */
export function useOpenTransaction(): (transaction: DisplayedTransaction) => void {
  const navigation = useAppNavigation();
  const cacheTransaction = useCacheTransaction();
  return (transaction) => {
    if (!('isUnconfirmed' in transaction)) {
      cacheTransaction(transaction);
    }
    navigation.navigate('TransactionDetail', { transactionId: transaction.id });
  };
}
